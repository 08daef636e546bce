import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { TextInput, useWindowDimensions } from 'react-native';

import { createStyles, SIZE } from '../theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useNumberDraft, type NumberDraftOptions } from './useNumberDraft';

const THREE_DIGIT_WIDTH = 40;

/** A whole number that is typed or stepped. It shares the width of the `Row` that contains it. */
export function NumberField(options: NumberDraftOptions) {
  const styles = useStyles();
  const { text, error, changeText, commitDraft, submitDraft, stepValue } = useNumberDraft(options);
  const { label } = options;
  const flexBasis = 2 * SIZE.target + THREE_DIGIT_WIDTH * useWindowDimensions().fontScale;
  return (
    <FieldFrame label={label} error={error} style={[styles.field, { flexBasis }]}>
      <Touchable
        aria-label={`Decrease ${label}`}
        onPressIn={null}
        onPress={() => stepValue(-1)}
        style={styles.step}
      >
        <Icon glyph={Minus} color="link" size={18} />
      </Touchable>
      <TextInput
        aria-label={label}
        value={text}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={changeText}
        onBlur={commitDraft}
        onSubmitEditing={options.onSubmit && submitDraft}
        style={styles.input}
      />
      <Touchable
        aria-label={`Increase ${label}`}
        onPressIn={null}
        onPress={() => stepValue(1)}
        style={styles.step}
      >
        <Icon glyph={Plus} color="link" size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStyles((palette) => ({
  field: { flexGrow: 1, alignSelf: 'flex-start' },
  step: { width: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  input: {
    flex: 1,
    width: 0,
    padding: 0,
    textAlign: 'center',
    fontSize: 20,
    fontWeight: '700',
    color: palette.text,
  },
}));
