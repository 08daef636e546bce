import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { Notice } from '../components/Notice';
import { NumberField } from '../components/NumberField';
import { Row } from '../components/Row';
import { TextField } from '../components/TextField';
import { findRangeError, getOutputName, type NamedSheet, type OutputDraft } from './outputs';

interface OutputFieldsProps {
  output: OutputDraft;
  pageCount: number;
  hasPageRange: boolean;
  /** True when the screen fixes the output's kind and the sheet that it replaces. */
  isTargetFixed: boolean;
  /** The piece's sheet that has the output's name. */
  existingSheet: NamedSheet | undefined;
  nameError: string | undefined;
  onChange: (changes: Partial<OutputDraft>) => void;
  onShowPageRange: () => void;
  onRemove: (() => void) | undefined;
}

export function OutputFields({
  output,
  pageCount,
  hasPageRange,
  isTargetFixed,
  existingSheet,
  nameError,
  onChange,
  onShowPageRange,
  onRemove,
}: OutputFieldsProps) {
  const isScore = output.kind === 'score';
  const isReplacement = output.replacesSheetId !== null;
  const rangeError = findRangeError(output);
  return (
    <View role="group" aria-label={getOutputName(output)} style={styles.fields}>
      {isScore ? (
        nameError !== undefined && <Notice tone="danger" message={nameError} />
      ) : (
        <TextField
          label="Instrument"
          value={output.instrument}
          error={nameError}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={(instrument) =>
            onChange(isTargetFixed ? { instrument } : { instrument, replacesSheetId: null })
          }
        />
      )}
      {hasPageRange && (
        <Row>
          <NumberField
            label="First page"
            value={output.firstPage}
            minimum={1}
            maximum={pageCount}
            onCommit={(firstPage) => onChange({ firstPage })}
          />
          <NumberField
            label="Last page"
            value={output.lastPage}
            minimum={1}
            maximum={pageCount}
            onCommit={(lastPage) => onChange({ lastPage })}
          />
        </Row>
      )}
      {rangeError !== undefined && <Notice tone="danger" message={rangeError} />}
      <Row>
        {!isTargetFixed && (
          <Chip
            role="switch"
            label="This is the score"
            icon={Square}
            isSelected={isScore}
            onPress={() => onChange({ kind: isScore ? 'part' : 'score', replacesSheetId: null })}
          />
        )}
        {!isTargetFixed && existingSheet && (
          <Chip
            role="switch"
            label={`Replace ${existingSheet.instrument}`}
            icon={Square}
            isSelected={isReplacement}
            onPress={() => onChange({ replacesSheetId: isReplacement ? null : existingSheet.id })}
          />
        )}
        {!hasPageRange && pageCount > 1 && <Chip label="Choose pages" onPress={onShowPageRange} />}
        {onRemove && <Chip label="Leave out" icon={Trash} onPress={onRemove} />}
      </Row>
      {isReplacement && (
        <AppText variant="caption" color="muted">
          The old PDF, its setup and its markings will be deleted.
          {isScore ? '' : ' Its students keep the part.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
});
