import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { ListCard } from '../components/Card';
import { formatCount } from '../components/format';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';
import { EmptyState } from '../components/StateView';
import type { Tone } from '../theme';
import {
  listRosterSections,
  type Roster,
  type RosterEntry,
  type RosterSection,
  type RosterStatus,
} from './roster';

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

/** Memoized because the list renders on every device's heartbeat. */
const StudentRow = memo(function StudentRow({ displayName, status }: Omit<RosterEntry, 'userId'>) {
  return <ListRow title={displayName} badge={STATUS_BADGES[status]} />;
});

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
          <StudentRow key={userId} displayName={displayName} status={status} />
        ))}
      </ListCard>
    </Section>
  );
}

export function RosterList({ roster, joinCode }: { roster: Roster; joinCode: string }) {
  const sections = listRosterSections(roster);
  const entries = sections.flatMap((section) => section.entries);
  if (entries.length === 0) {
    return <EmptyState icon={Users} message={`No students yet. They can join with the code ${joinCode}.`} />;
  }
  const readyCount = countReady(entries);
  return (
    // The list has no controls, so it takes focus itself to scroll by keyboard.
    <View tabIndex={0} style={styles.list}>
      <Notice
        tone={readyCount === entries.length ? 'success' : 'info'}
        message={`${readyCount} of ${formatCount(entries.length, 'student')} ready`}
      />
      {sections.map((section) => (
        <InstrumentSection key={section.instrument ?? ''} {...section} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
});
