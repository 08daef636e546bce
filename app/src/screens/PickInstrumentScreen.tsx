import { PickInstrumentForm } from '../classes/PickInstrumentForm';
import { ClassGate } from '../components/ClassGate';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Pick Instrument';

export function PickInstrumentScreen({ navigation, route }: ScreenProps<'PickInstrument'>) {
  const { classId, pieceId } = route.params;

  /** Returns to the class's previous screen. After a join or a link there is none, so it opens Class Detail. */
  function closePicker(): void {
    if (!navigation.isFocused()) return;
    const previousParams = navigation.getState().routes.at(-2)?.params ?? {};
    if ('classId' in previousParams && previousParams.classId === classId) navigation.goBack();
    else navigation.replace('ClassDetail', { classId });
  }

  return (
    <ClassGate classId={classId} title={TITLE}>
      {(music) => (
        <Screen title={TITLE}>
          <PickInstrumentForm
            music={music}
            piece={music.pieces.find(({ id }) => id === pieceId)}
            onDone={closePicker}
          />
        </Screen>
      )}
    </ClassGate>
  );
}
