import Users from 'lucide-react-native/icons/users';

import { AppText } from '../components/AppText';
import { ListCard } from '../components/Card';
import { formatCount } from '../components/format';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';
import { EmptyState } from '../components/StateView';
import type { Tone } from '../theme';
import type { RosterEntry, RosterSection, RosterStatus } from './roster';

const STATUS_BADGES: Record<RosterStatus, { label: string; tone: Tone }> = {
  ready: { label: 'Ready', tone: 'success' },
  syncing: { label: 'Syncing', tone: 'info' },
  downloading: { label: 'Downloading', tone: 'info' },
  noPart: { label: 'No part chosen', tone: 'warning' },
  lost: { label: 'Lost', tone: 'danger' },
  notJoined: { label: 'Not joined', tone: 'neutral' },
};

function countReady(entries: RosterEntry[]): number {
  return entries.filter(({ status }) => status === 'ready').length;
}

function InstrumentSection({ instrument, entries }: RosterSection) {
  const summary = (
    <AppText variant="caption" color="muted">
      {countReady(entries)} of {entries.length}
    </AppText>
  );
  return (
    <Section title={instrument ?? 'No instrument'} action={summary}>
      <ListCard>
        {entries.map(({ userId, displayName, status }) => (
          <ListRow key={userId} title={displayName} badge={STATUS_BADGES[status]} />
        ))}
      </ListCard>
    </Section>
  );
}

export function RosterList({ sections, joinCode }: { sections: RosterSection[]; joinCode: string }) {
  const entries = sections.flatMap((section) => section.entries);
  if (entries.length === 0) {
    return <EmptyState icon={Users} message={`No students yet. They can join with the code ${joinCode}.`} />;
  }
  const readyCount = countReady(entries);
  return (
    <>
      <Notice
        tone={readyCount === entries.length ? 'success' : 'info'}
        message={`${readyCount} of ${formatCount(entries.length, 'student')} ready`}
      />
      {sections.map((section) => (
        <InstrumentSection key={section.instrument ?? ''} {...section} />
      ))}
    </>
  );
}
