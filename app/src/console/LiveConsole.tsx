import type { LiveSession } from '@tactus/core';

import { ErrorNotice } from '../components/Notice';
import { listPieceSheets, type ClassMusic } from '../data/classMusic';
import type { LiveConnection } from '../live/liveStore';
import { RosterButton } from '../live/RosterButton';
import { useFunctionWarmUp } from '../live/useFunctionWarmUp';
import { useLiveConnection } from '../live/useLiveConnection';
import { useSessionCommands, type SessionCommands } from '../live/useSessionCommands';
import { useSessionPlayhead } from '../live/useSessionPlayhead';
import { usePreference } from '../offline/preferences';
import { Readout } from '../transport/Readout';
import { describeConnection } from '../transport/status';
import { useClick } from '../transport/useClick';
import { useCueDialogs } from '../transport/useCueDialogs';
import { useKeys } from '../transport/useKeys';
import { ConductorScore } from './ConductorScore';
import { ConsoleButtons } from './ConsoleButtons';
import { ConsoleHero } from './ConsoleHero';
import { ConsoleLayout } from './ConsoleLayout';
import { ConsolePanel } from './ConsolePanel';
import { useConsoleControls } from './useConsoleControls';

interface LiveConsoleProps {
  music: ClassMusic;
  session: LiveSession;
  onEnded: () => void;
}

interface PieceConsoleProps extends LiveConsoleProps {
  connection: LiveConnection;
  commands: SessionCommands;
}

function PieceConsole({ music, session, onEnded, connection, commands }: PieceConsoleProps) {
  const piece = music.pieces.find(({ id }) => id === session.pieceId);
  const score = listPieceSheets(music, session.pieceId).find(({ kind }) => kind === 'score');
  const playhead = useSessionPlayhead(session, piece, connection.clockOffsetMs);
  const controls = useConsoleControls(session, piece, playhead, commands);
  const dialogs = useCueDialogs(controls);
  const [hasClick] = usePreference('hasConsoleClick');
  const clickMessage = useClick(playhead, hasClick);
  useKeys({ ' ': controls.togglePlay });

  const title = piece?.title ?? music.classRecord.name;
  const statusProps = {
    playhead,
    overrideMessage:
      describeConnection(session, connection) ?? (commands.isPending ? 'Sending…' : clickMessage),
  };
  return (
    <>
      <ConsoleLayout
        title={title}
        hero={
          <ConsoleHero
            title={title}
            {...statusProps}
            actions={
              <RosterButton session={session} joinCode={music.classRecord.joinCode} connection={connection} />
            }
          />
        }
        readout={<Readout isLive {...statusProps} />}
        score={
          piece &&
          score && (
            <ConductorScore
              sheet={score}
              piece={piece}
              playhead={playhead}
              onMeasurePress={dialogs.chooseMeasure}
            />
          )
        }
        footer={
          <>
            <ErrorNotice error={commands.error} />
            <ConsoleButtons session={session} controls={controls} />
          </>
        }
        renderPanel={(scoreButton) => (
          <ConsolePanel
            session={session}
            music={music}
            controls={controls}
            dialogs={dialogs}
            scoreButton={scoreButton}
            onSelectPiece={commands.selectPiece}
            onEnd={() => commands.end().then(onEnded)}
          />
        )}
      />
      {dialogs.element}
    </>
  );
}

/** Holds the connection and the command sequence, which outlast a change of piece. */
export function LiveConsole(props: LiveConsoleProps) {
  const { session } = props;
  const connection = useLiveConnection(session.id, 'ready');
  const commands = useSessionCommands(session);
  useFunctionWarmUp(session);
  return <PieceConsole key={session.pieceId} {...props} connection={connection} commands={commands} />;
}
