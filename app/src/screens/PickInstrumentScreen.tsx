import { PickInstrumentForm } from '../classes/PickInstrumentForm';
import { ClassGate } from '../components/ClassGate';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useCloseScreen } from '../navigation/useCloseScreen';

const TITLE = 'Pick Instrument';

export function PickInstrumentScreen({ route }: ScreenProps<'PickInstrument'>) {
  const { classId, pieceId } = route.params;
  const closeScreen = useCloseScreen();

  return (
    <ClassGate classId={classId} title={TITLE}>
      {(music) => (
        <Screen title={TITLE}>
          <PickInstrumentForm
            music={music}
            piece={music.pieces.find(({ id }) => id === pieceId)}
            onDone={closeScreen}
          />
        </Screen>
      )}
    </ClassGate>
  );
}
