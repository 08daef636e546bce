import { getItem, LIMITS } from '@tactus/core';
import Plus from 'lucide-react-native/icons/plus';

import { Chip } from '../../components/Chip';
import { NumberField } from '../../components/NumberField';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { getOrientation } from '../draft/draft';
import {
  disableManualEntry,
  enableManualEntry,
  setLinesPerPage,
  setMeasuresPerLine,
  setOrientation,
  setPageLineCount,
} from '../draft/manualEntry';
import { addLine, getNextLineId } from '../draft/pageEdits';
import type { LayoutEditor } from './useLayoutEditor';

const ORIENTATIONS = [
  { orientation: 'portrait', label: 'Portrait' },
  { orientation: 'landscape', label: 'Landscape' },
] as const;

function SheetSettings({ editor: { draft, editDraft, pageIndex } }: { editor: LayoutEditor }) {
  return (
    <Section title="All pages">
      <Row>
        {ORIENTATIONS.map(({ orientation, label }) => (
          <Chip
            key={orientation}
            role="radio"
            label={label}
            isSelected={getOrientation(draft) === orientation}
            onPress={() => editDraft((current) => setOrientation(current, orientation))}
          />
        ))}
        <Chip
          role="switch"
          label="Enter by hand"
          isSelected={draft.isManualEntry}
          onPress={() =>
            editDraft(draft.isManualEntry ? disableManualEntry : enableManualEntry, {
              pageIndex,
              lineId: null,
            })
          }
        />
      </Row>
      <Row>
        {draft.isManualEntry && (
          <>
            <NumberField
              label="Lines per page"
              value={draft.linesPerPage}
              minimum={1}
              maximum={LIMITS.linesPerPage}
              onCommit={(count) => editDraft((current) => setLinesPerPage(current, count))}
            />
            <NumberField
              label="Measures per line"
              value={draft.measuresPerLine}
              minimum={1}
              maximum={LIMITS.barsPerLine}
              onCommit={(count) => editDraft((current) => setMeasuresPerLine(current, count))}
            />
          </>
        )}
        <NumberField
          label="Beats per measure"
          value={draft.beatsPerMeasure}
          minimum={1}
          maximum={LIMITS.beatsPerMeasure}
          onCommit={(beatsPerMeasure) => editDraft((current) => ({ ...current, beatsPerMeasure }))}
        />
      </Row>
    </Section>
  );
}

function PageSettings({ editor: { draft, editDraft, pageIndex, selectedEntry } }: { editor: LayoutEditor }) {
  const page = getItem(draft.pages, pageIndex);
  const setLineCount = (count: number) => editDraft((current) => setPageLineCount(current, pageIndex, count));
  return (
    <Section title={`Page ${pageIndex + 1}`}>
      <Row>
        <Chip
          label={selectedEntry ? `Add line under ${selectedEntry.lineNumber}` : 'Add line'}
          icon={Plus}
          onPress={() =>
            editDraft((current) => addLine(current, pageIndex, selectedEntry?.lineId ?? null), {
              pageIndex,
              lineId: getNextLineId(page),
            })
          }
        />
        <Chip label="No music here" isDisabled={page.lines.length === 0} onPress={() => setLineCount(0)} />
      </Row>
      {draft.isManualEntry && (
        <Row>
          <NumberField
            key={pageIndex}
            label="Lines on this page"
            value={page.lines.length}
            minimum={0}
            maximum={LIMITS.linesPerPage}
            onCommit={setLineCount}
          />
        </Row>
      )}
    </Section>
  );
}

export function SettingsPanel({ editor }: { editor: LayoutEditor }) {
  return (
    <>
      <SheetSettings editor={editor} />
      <PageSettings editor={editor} />
    </>
  );
}
