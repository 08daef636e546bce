import { markingTextSchema } from '@tactus/core';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';

import { Chip } from '../components/Chip';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { PromptDialog } from '../components/PromptDialog';
import { Row } from '../components/Row';
import { createStyles } from '../theme';
import type { Pencil } from './usePencil';

const TOOLS = [
  { tool: 'pen', label: 'Pen', icon: PenLine },
  { tool: 'highlighter', label: 'Highlighter', icon: Highlighter },
  { tool: 'text', label: 'Text', icon: Type },
  { tool: 'eraser', label: 'Eraser', icon: Eraser },
] as const;

interface PencilToolbarProps {
  pencil: Pencil;
  /** Applies the tool without a pointer. Undefined for a sheet that has no read line. */
  onApplyToMeasure: (() => void) | undefined;
}

export function PencilToolbar({ pencil, onApplyToMeasure }: PencilToolbarProps) {
  const styles = useStyles();
  const { textDraft } = pencil;
  return (
    <>
      <Row role="toolbar" aria-label="Pencil tools" style={styles.toolbar}>
        {TOOLS.map(({ tool, label, icon }) => (
          <IconButton
            key={tool}
            label={label}
            icon={icon}
            isOn={pencil.tool === tool}
            onPress={() => pencil.selectTool(tool)}
          />
        ))}
        {onApplyToMeasure && (
          <IconButton label="Use on the current measure" icon={LocateFixed} onPress={onApplyToMeasure} />
        )}
        <IconButton label="Undo" icon={Undo2} isDisabled={!pencil.canUndo} onPress={pencil.undoChanges} />
        {pencil.canShare && (
          <Chip
            role="switch"
            label="Share"
            icon={Users}
            isSelected={pencil.isSharing}
            onPress={pencil.toggleSharing}
          />
        )}
      </Row>
      {pencil.saveError !== undefined && (
        <Notice tone="danger" message="Couldn't save that marking on this device. It may be out of space." />
      )}
      {textDraft && (
        <PromptDialog
          title="Write on the music"
          label="Note"
          schema={markingTextSchema}
          submitLabel="Add"
          onSubmit={(text) => pencil.addText(textDraft, text)}
          onClose={pencil.discardTextDraft}
        />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  toolbar: {
    justifyContent: 'center',
    gap: 0,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
