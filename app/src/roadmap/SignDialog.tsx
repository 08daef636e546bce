import { getFirstMeasure, getPrintedNumber, type MeasureRange, type PieceStructure } from '@tactus/core';
import { useState } from 'react';

import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { Dialog } from '../components/Dialog';
import { useCommitFields } from '../components/FieldScope';
import { Row } from '../components/Row';
import { MeasureField } from '../transport/MeasureField';
import {
  CLOSING_SIGNS,
  listSignsInRange,
  SIGN_NAMES,
  type BarSign,
  type SignDetails,
  type SignType,
} from './barSigns';
import { SignDetailsForm } from './SignDetailsForm';
import { SignList } from './SignList';

const SIGN_GROUPS: Record<string, SignType[]> = {
  Repeats: ['repeatStart', 'repeatEnd', 'ending'],
  Jumps: ['daCapo', 'dalSegno', 'segno', 'fine', 'toCoda', 'coda'],
  Time: ['pickup', 'meter', 'shortBar', 'tempo', 'ramp', 'fermata'],
  Labels: ['mark', 'number'],
};

function SignChoices({
  isFirstMeasure,
  onChoose,
}: {
  isFirstMeasure: boolean;
  onChoose: (type: SignType) => void;
}) {
  const commitFields = useCommitFields();
  return Object.entries(SIGN_GROUPS).map(([groupName, types]) => (
    <Row key={groupName} role="group" aria-label={groupName}>
      {types.map((type) => (
        <Chip
          key={type}
          label={SIGN_NAMES[type]}
          isDisabled={type === 'pickup' && !isFirstMeasure}
          onPress={() => {
            if (commitFields()) onChoose(type);
          }}
        />
      ))}
    </Row>
  ));
}

interface SignDialogProps {
  piece: PieceStructure;
  /** The measures of the tapped bar: more than one for a multi-bar rest. */
  initialBar: MeasureRange;
  signs: BarSign[];
  onAdd: (sign: BarSign) => void;
  onRemove: (sign: BarSign) => void;
  onClose: () => void;
}

/** Lists a bar's signs and adds one, asking for its values if it has any. */
export function SignDialog({ piece, initialBar, signs, onAdd, onRemove, onClose }: SignDialogProps) {
  const [bar, setBar] = useState(initialBar);
  const [chosenType, setChosenType] = useState<SignType>();
  const firstMeasure = getFirstMeasure(piece.roadmap);
  const getMeasure = (type: SignType) => (CLOSING_SIGNS.includes(type) ? bar.to : bar.from);

  function addSign(details: SignDetails): void {
    onAdd({ ...details, measureIndex: getMeasure(details.type) - firstMeasure });
    onClose();
  }

  function chooseType(type: SignType): void {
    if (type === 'repeatStart' || type === 'segno' || type === 'fine' || type === 'toCoda' || type === 'coda')
      addSign({ type });
    else setChosenType(type);
  }

  if (!chosenType) {
    const barSigns = listSignsInRange(signs, firstMeasure, bar);
    return (
      <Dialog title="Add a sign" isTopAligned onClose={onClose}>
        <Row>
          <MeasureField
            label="Measure"
            piece={piece}
            measure={bar.from}
            onCommit={(measure) => setBar({ from: measure, to: measure })}
          />
        </Row>
        <SignChoices isFirstMeasure={bar.from === firstMeasure} onChoose={chooseType} />
        {barSigns.length > 0 && <SignList numbering={piece.roadmap} signs={barSigns} onRemove={onRemove} />}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={`${SIGN_NAMES[chosenType]} in measure ${getPrintedNumber(piece.roadmap, getMeasure(chosenType))}`}
      onClose={onClose}
    >
      <SignDetailsForm type={chosenType} onAdd={addSign} />
      <Button label="Choose another sign" variant="link" onPress={() => setChosenType(undefined)} />
    </Dialog>
  );
}
