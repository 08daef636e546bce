import Sparkles from 'lucide-react-native/icons/sparkles';

import { Button } from '../../components/Button';
import { formatPercent } from '../../components/format';
import { Notice } from '../../components/Notice';
import { describeDetection, findNextDoubtful } from '../draft/lineList';
import { confirmLine } from '../draft/pageEdits';
import type { LayoutEditor } from './useLayoutEditor';

/** Accepts the selected line if it is doubtful, and selects the next doubtful line. */
function ReviewButton({ editor }: { editor: LayoutEditor }) {
  const { lineEntries, selectedEntry } = editor;
  const nextEntry = findNextDoubtful(lineEntries, selectedEntry);
  if (!nextEntry) return null;
  if (!selectedEntry?.line.doubtful) {
    return <Button label="Check next" variant="link" onPress={() => editor.setSelection(nextEntry)} />;
  }
  return (
    <Button
      label="Looks right"
      variant="link"
      onPress={() => editor.editDraft((draft) => confirmLine(draft, selectedEntry), nextEntry)}
    />
  );
}

export function DetectionNotice({ editor }: { editor: LayoutEditor }) {
  const { detection, draft, lineEntries } = editor;
  if (detection.isRunning) {
    return (
      <Notice icon={Sparkles} message={`Finding lines and bars… ${formatPercent(detection.progress)}`} />
    );
  }
  if (detection.error) {
    return (
      <Notice
        tone="danger"
        message="Couldn't find the lines. Try again, or choose Enter by hand."
        action={<Button label="Try again" variant="link" onPress={detection.retry} />}
      />
    );
  }
  if (draft.isManualEntry) return <Notice message="Set the counts, then drag each line onto its staff." />;
  return (
    <Notice
      icon={Sparkles}
      message={describeDetection(lineEntries)}
      action={<ReviewButton editor={editor} />}
    />
  );
}
