import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { createStyles } from '../theme';
import { listConflictCandidates } from './formValidation';
import { OutputFields } from './OutputFields';
import {
  appendOutput,
  findExistingSheet,
  findNameError,
  listUnusedPages,
  mergeOutputs,
  type NamedSheet,
  type OutputDraft,
} from './outputs';
import { PagePreview } from './PagePreview';
import type { UploadItem } from './uploadQueue';

const MAX_LISTED_PAGES = 8;

interface OutputListProps {
  item: UploadItem;
  /** The outputs of every file in the form. */
  allOutputs: OutputDraft[];
  pieceSheets: NamedSheet[];
  isTargetFixed: boolean;
  onChange: (outputs: OutputDraft[]) => void;
}

function describeUnusedPages(pages: number[]): string {
  if (pages.length > MAX_LISTED_PAGES) return `${pages.length} pages will be left out.`;
  return `${pages.length === 1 ? 'Page' : 'Pages'} ${pages.join(', ')} will be left out.`;
}

/** The fields of each sheet that one file will become. */
export function OutputList({ item, allOutputs, pieceSheets, isTargetFixed, onChange }: OutputListProps) {
  const styles = useStyles();
  const { outputs, pageCount } = item;
  const sheets = listConflictCandidates(item, pieceSheets);
  const unusedPages = listUnusedPages(outputs, pageCount);
  const isSplit = outputs.length > 1;
  const [hasPageRanges, setHasPageRanges] = useState(unusedPages.length > 0);
  // A scan is split after the form appears. Its ranges stay visible when parts are left out again.
  if (isSplit && !hasPageRanges) setHasPageRanges(true);
  return (
    <>
      {outputs.map((output) => (
        <View key={output.id} style={isSplit && styles.separated}>
          {hasPageRanges && <PagePreview item={item} pageNumber={output.firstPage} />}
          <OutputFields
            output={output}
            pageCount={pageCount}
            hasPageRange={hasPageRanges}
            isTargetFixed={isTargetFixed}
            existingSheet={findExistingSheet(output, sheets)}
            nameError={findNameError(output, allOutputs, sheets)}
            onChange={(changes) =>
              onChange(outputs.map((other) => (other === output ? { ...output, ...changes } : other)))
            }
            onShowPageRange={() => setHasPageRanges(true)}
            onRemove={isSplit ? () => onChange(outputs.filter((other) => other !== output)) : undefined}
          />
        </View>
      ))}
      {unusedPages.length > 0 && <Notice tone="neutral" message={describeUnusedPages(unusedPages)} />}
      {hasPageRanges && !isTargetFixed && (
        <Button
          label="Add another part from this PDF"
          variant="link"
          icon={Plus}
          onPress={() => onChange(appendOutput(outputs, pageCount))}
        />
      )}
      {isSplit && outputs.slice(1).every(({ kind, instrument }) => kind === 'part' && instrument === '') && (
        <Button
          label="Keep this PDF as one part"
          variant="link"
          onPress={() => onChange(mergeOutputs(outputs, pageCount))}
        />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  separated: { paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.border },
}));
