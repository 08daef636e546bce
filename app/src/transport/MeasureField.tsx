import {
  findMeasureByPrintedNumber,
  getPrintedNumber,
  listMeasures,
  type PieceStructure,
} from '@tactus/core';
import { useMemo } from 'react';

import { NumberField } from '../components/NumberField';

interface MeasureFieldProps {
  label: string;
  piece: PieceStructure;
  measure: number;
  onCommit: (measure: number) => void;
  /** Called on enter, after a valid commit. */
  onSubmit?: (measure: number) => void;
  /** When given, any other measure is refused. */
  playedMeasures?: number[];
  stepDelayMs?: number;
}

/** A field for a measure, shown and typed as its printed number. */
export function MeasureField({
  label,
  piece,
  measure,
  onCommit,
  onSubmit,
  playedMeasures,
  stepDelayMs,
}: MeasureFieldProps) {
  const { roadmap, lastMeasure } = piece;
  const printedNumbers = useMemo(
    () => listMeasures({ roadmap, lastMeasure }).map((candidate) => getPrintedNumber(roadmap, candidate)),
    [roadmap, lastMeasure],
  );

  const findTypedMeasure = (printed: number) => findMeasureByPrintedNumber(piece, printed, measure);

  function validatePrintedNumber(printed: number): string | undefined {
    const typedMeasure = findTypedMeasure(printed);
    if (typedMeasure === undefined) return `This piece has no measure ${printed}.`;
    return playedMeasures?.includes(typedMeasure) === false
      ? `The roadmap skips measure ${printed}.`
      : undefined;
  }

  return (
    <NumberField
      label={label}
      value={getPrintedNumber(roadmap, measure)}
      minimum={Math.min(...printedNumbers)}
      maximum={Math.max(...printedNumbers)}
      stepDelayMs={stepDelayMs}
      validate={validatePrintedNumber}
      onCommit={(printed) => onCommit(findTypedMeasure(printed) ?? measure)}
      onSubmit={onSubmit && ((printed) => onSubmit(findTypedMeasure(printed) ?? measure))}
    />
  );
}
