import { getItem, LIMITS } from '@tactus/core';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { NumberField } from '../../components/NumberField';
import { Row } from '../../components/Row';
import { getEditableBars, removeBarline, setBarCount, setRestCount, splitBar } from '../draft/barEdits';
import type { LineEntry } from '../draft/lineList';
import { removeLine } from '../draft/pageEdits';
import { EnlargedLine } from './EnlargedLine';
import { PositionControls } from './PositionControls';
import type { LayoutEditor } from './useLayoutEditor';

interface LineFieldsProps {
  editor: LayoutEditor;
  entry: LineEntry;
  zoomScale: number;
}

/** Edits one line. Mount it with the line as its key, because it holds the selected bar. */
export function LineFields({ editor, entry, zoomScale }: LineFieldsProps) {
  const { line, lineNumber } = entry;
  const { editSelectedLine } = editor;
  const { measuresPerBar } = getEditableBars(line);
  const firstRestIndex = measuresPerBar.findIndex((measureCount) => measureCount > 1);
  const [chosenBarIndex, setChosenBarIndex] = useState(Math.max(0, firstRestIndex));
  const [hasPositionControls, setHasPositionControls] = useState(false);
  const lastBarIndex = measuresPerBar.length - 1;
  const barIndex = Math.min(chosenBarIndex, lastBarIndex);
  const countField =
    line.barlines.length === 0
      ? { label: `Line ${lineNumber}: measures`, value: line.measures, maximum: LIMITS.measuresPerPiece }
      : { label: `Line ${lineNumber}: bars`, value: measuresPerBar.length, maximum: LIMITS.barsPerLine };

  return (
    <>
      <EnlargedLine
        editor={editor}
        line={line}
        zoomScale={zoomScale}
        selectedBarIndex={barIndex}
        onSelectBar={setChosenBarIndex}
      />
      <Row>
        <NumberField
          {...countField}
          minimum={1}
          onCommit={(count) => editSelectedLine((current) => setBarCount(current, count))}
        />
        <NumberField
          key={barIndex}
          label={`Rest in bar ${barIndex + 1}`}
          value={getItem(measuresPerBar, barIndex)}
          minimum={1}
          maximum={LIMITS.measuresPerPiece}
          onCommit={(count) => editSelectedLine((current) => setRestCount(current, barIndex, count))}
        />
      </Row>
      <AppText variant="caption" color="muted">
        Tap the enlarged staff to add a barline. Tap a barline to remove it, or drag it. For a multi-bar rest,
        tap the number under it and set the count.
      </AppText>
      <Row>
        <Chip
          label={`Split bar ${barIndex + 1}`}
          onPress={() => editSelectedLine((current) => splitBar(current, barIndex))}
        />
        <Chip
          label="Join with next bar"
          isDisabled={barIndex === lastBarIndex}
          onPress={() => editSelectedLine((current) => removeBarline(current, barIndex + 1))}
        />
        <Chip
          label="Remove line"
          icon={Trash}
          onPress={() => editor.editDraft((draft) => removeLine(draft, entry))}
        />
        <Chip
          role="switch"
          label="Fine-tune"
          icon={Move}
          isSelected={hasPositionControls}
          onPress={() => setHasPositionControls(!hasPositionControls)}
        />
      </Row>
      {hasPositionControls && <PositionControls barIndex={barIndex} onEdit={editSelectedLine} />}
    </>
  );
}
