export { deleteAccount } from './accountDeletion';
export { saveDisplayName } from './accounts';
export { deleteClass } from './classDeletion';
export { createClass, renewJoinCode } from './classes';
export { cleanUpExpiredData } from './cleanup';
export { emailCode } from './emailCodes';
export { finalizeUpload } from './finalizeUpload';
export { joinClass } from './joinClass';
export { removeMember } from './memberships';
export { copyPiece } from './pieceCopy';
export { createPiece, deletePiece, saveRoadmap } from './pieces';
export { saveLayout } from './saveLayout';
export {
  sessionPlay,
  sessionSeek,
  sessionSelectPiece,
  sessionStepTempo,
  sessionStop,
} from './sessionCommands';
export { sessionEnd, sessionStart } from './sessions';
export { deletePart, deleteScore } from './sheetDeletion';
export { timeSync } from './timeSync';
export { beginUpload, signUrl } from './uploads';
