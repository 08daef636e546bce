import { getItem, LIMITS } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/Notice';
import { NumberField } from '../components/NumberField';
import { Row } from '../components/Row';
import { useServices } from '../config/services';
import { confirmLayouts, type PieceSheets } from '../data/layouts';
import type { Sheet } from '../data/sheets';
import { getInitialBeatsPerMeasure } from './inheritedMeter';

interface ConfirmSheetsProps {
  label: string;
  pieceSheets: PieceSheets;
  sheets: Sheet[];
}

/** Confirms detected layouts. Detection does not read the meter, so it is asked for here, once for all sheets. */
export function ConfirmSheets({ label, pieceSheets, sheets }: ConfirmSheetsProps) {
  const { firestore } = useServices();
  const [chosenBeatsPerMeasure, setChosenBeatsPerMeasure] = useState<number>();
  const beatsPerMeasure =
    chosenBeatsPerMeasure ?? getInitialBeatsPerMeasure(getItem(sheets, 0), pieceSheets.sheets);
  const confirmation = useMutation({
    mutationFn: () => confirmLayouts(firestore, pieceSheets, sheets, beatsPerMeasure),
  });
  return (
    <>
      <Row>
        <NumberField
          label="Beats per measure"
          value={beatsPerMeasure}
          minimum={1}
          maximum={LIMITS.beatsPerMeasure}
          onCommit={setChosenBeatsPerMeasure}
        />
      </Row>
      <AppText variant="caption" color="muted">
        Set this from the time signature: 3/4 has 3, and 6/8 in two has 2.
      </AppText>
      <ErrorNotice error={confirmation.error} />
      <Button
        label={label}
        icon={Check}
        isBusy={confirmation.isPending}
        requiresValidFields
        onPress={confirmation.mutate}
      />
    </>
  );
}
