import type { BarTable, PrintedBar } from '@tactus/core';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';

import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { PencilToolbar } from '../markings/PencilToolbar';
import { usePencil } from '../markings/usePencil';
import { usePreference } from '../offline/preferences';
import type { SavedSheet } from '../offline/tables';
import { IsDarkContext, useIsDark } from '../theme';
import { readPosition, type Playhead } from '../transport/playhead';
import { MusicView } from './MusicView';

interface ReaderProps {
  savedSheet: SavedSheet;
  table: BarTable | undefined;
  playhead: Playhead;
  titleAccessory?: ReactNode;
  actions?: ReactNode;
  footer: ReactNode;
  onBarPress?: (bar: PrintedBar) => void;
}

/** The Part Reader that live and practice modes share. They differ in the playhead and the footer. */
export function Reader({
  savedSheet,
  table,
  playhead,
  titleAccessory,
  actions,
  footer,
  onBarPress,
}: ReaderProps) {
  const [isLineView, toggleLineView] = usePreference('isLineView');
  const [isDarkPage, toggleDarkPage] = usePreference('isDarkPage');
  const pencil = usePencil(savedSheet);
  return (
    <IsDarkContext value={useIsDark() || isDarkPage}>
      <Screen
        title={savedSheet.sheet.instrument}
        titleAccessory={titleAccessory}
        layout="fill"
        actions={
          <>
            {actions}
            <IconButton label="Dark page" icon={Moon} isOn={isDarkPage} onPress={toggleDarkPage} />
            {table && (
              <IconButton label="Line view" icon={Rows3} isOn={isLineView} onPress={toggleLineView} />
            )}
            <IconButton
              label="Pencil"
              icon={Pencil}
              isOn={pencil.tool !== null}
              onPress={() => pencil.selectTool(pencil.tool ? null : 'pen')}
            />
          </>
        }
        footer={
          <>
            {!table && <Notice tone="warning" message="Instructor hasn't set up this part." />}
            {footer}
          </>
        }
      >
        {pencil.tool && (
          <PencilToolbar
            pencil={pencil}
            onApplyToMeasure={table && (() => pencil.applyToMeasure(table, readPosition(playhead).measure))}
          />
        )}
        <MusicView
          savedSheet={savedSheet}
          table={table}
          playhead={playhead}
          isLineView={isLineView}
          onBarPress={onBarPress}
          renderOverlay={pencil.renderMarkings}
          onStroke={pencil.tool ? pencil.applyStroke : undefined}
          strokeTool={pencil.tool === 'text' ? undefined : (pencil.tool ?? undefined)}
        />
      </Screen>
    </IsDarkContext>
  );
}
