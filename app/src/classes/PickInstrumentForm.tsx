import { findOwnPart, UserFacingError, type Piece } from '@tactus/core';
import Music from 'lucide-react-native/icons/music';
import * as z from 'zod';

import { Button } from '../components/Button';
import { EmptyState } from '../components/StateView';
import { SubmitButton } from '../components/SubmitButton';
import { useForm } from '../components/useForm';
import { useServices } from '../config/services';
import { listPieceParts, type ClassMusic } from '../data/classMusic';
import { saveInstrument, savePartPick } from '../data/memberships';
import { FormIntro } from './FormIntro';
import { listInstrumentChoices } from './instrumentChoices';
import { InstrumentPicker } from './InstrumentPicker';

const schema = z.object({ partId: z.string().min(1, 'Choose an instrument from the list.') });

interface PickInstrumentFormProps {
  music: ClassMusic;
  /** Limits the choice to this piece's parts. */
  piece?: Piece;
  onDone: () => void;
}

export function PickInstrumentForm({ music, piece, onDone }: PickInstrumentFormProps) {
  const { firestore } = useServices();
  const { classRecord, membership, picks } = music;
  const parts = piece ? listPieceParts(music, piece.id) : listInstrumentChoices(music);
  // A student's first choice is their instrument in every piece, wherever they make it.
  const isForOnePiece = piece !== undefined && membership.instrument !== null;
  const form = useForm({
    schema,
    initialValues: { partId: findOwnPart(parts, membership, piece ? picks : [])?.id ?? '' },
    async onSubmit({ partId }) {
      const part = parts.find(({ id }) => id === partId);
      if (!part) throw new UserFacingError('That part was just deleted. Choose another.');
      const isSameInstrument = findOwnPart([part], membership, []) !== undefined;
      if (isForOnePiece) await savePartPick(firestore, membership, part);
      else await saveInstrument(firestore, membership, isSameInstrument ? [] : picks, part);
      onDone();
    },
  });
  const { value, error, onChangeText } = form.getFieldProps('partId');

  if (parts.length === 0) {
    return (
      <EmptyState
        icon={Music}
        message={`${piece?.title ?? classRecord.name} has no parts yet. You'll be asked to pick once your instructor adds them.`}
      >
        <Button label="Go to the class" onPress={onDone} />
      </EmptyState>
    );
  }
  return (
    <>
      <FormIntro
        icon={Music}
        title={`What do you play in ${isForOnePiece ? piece.title : classRecord.name}?`}
        message={
          isForOnePiece
            ? `This is for one piece only. In the others you still play ${membership.instrument}.`
            : 'Pick once, and your part opens in every piece. You can change it later.'
        }
      />
      <InstrumentPicker parts={parts} value={value} error={error} onChange={onChangeText} />
      <SubmitButton label="Save" form={form} />
      {membership.instrument === null && <Button label="Pick later" variant="link" onPress={onDone} />}
    </>
  );
}
