import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import type { Sheet } from '../data/sheets';
import { isRepeatSign } from './barSigns';
import { SignList } from './SignList';
import type { RoadmapDraft } from './useRoadmapDraft';

interface RoadmapSummaryProps {
  draft: RoadmapDraft;
  sheets: Sheet[];
  shownSheet: Sheet;
  onShowSheet: (sheetId: string) => void;
}

export function RoadmapSummary({ draft, sheets, shownSheet, onShowSheet }: RoadmapSummaryProps) {
  return (
    <>
      {draft.signs.every(isRepeatSign) && (
        <AppText color="muted">
          Tap a bar to add a pickup, a repeat, an ending, a D.C. or D.S., a fermata, a mark or a change of
          meter or tempo. Every part follows it.
        </AppText>
      )}
      <Section title="Played order">
        <Card>
          <AppText testID="played-order" color={draft.description ? 'text' : 'muted'}>
            {draft.description ?? 'The order shows here once the roadmap can be played.'}
          </AppText>
        </Card>
      </Section>
      {draft.signs.length > 0 && (
        <Section title="Signs">
          <SignList
            numbering={draft.numbering}
            signs={draft.signs}
            onRemove={(sign) => draft.removeSigns([sign])}
          />
        </Section>
      )}
      {sheets.length > 1 && (
        <Section title="Show on">
          <Row role="radiogroup" aria-label="Show on">
            {sheets.map(({ id, instrument }) => (
              <Chip
                key={id}
                role="radio"
                label={instrument}
                isSelected={id === shownSheet.id}
                onPress={() => onShowSheet(id)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
