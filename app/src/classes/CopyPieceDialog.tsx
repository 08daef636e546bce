import type { ClassRecord, Piece } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { Dialog } from '../components/Dialog';
import { ListRow } from '../components/ListRow';
import { ErrorNotice, Notice } from '../components/Notice';
import { LoadingState, PendingState } from '../components/StateView';
import { useCallable } from '../data/callables';
import { useOwnClasses } from '../data/ownClasses';
import { useRequestIds } from '../data/requestIds';

interface TargetListProps {
  sourceClassId: string;
  onSelect: (targetClass: ClassRecord) => void;
}

function TargetList({ sourceClassId, onSelect }: TargetListProps) {
  const { ownClasses, pendingQueries } = useOwnClasses();
  const targets = ownClasses.filter(
    ({ membership }) => membership.role === 'instructor' && membership.classId !== sourceClassId,
  );
  if (pendingQueries.length > 0) return <PendingState queries={pendingQueries} />;
  if (targets.length === 0)
    return <AppText>This is the only class you teach. Create another one first.</AppText>;
  return (
    <>
      <AppText>The copy includes the score, the parts, their setup and the roadmap.</AppText>
      <ListCard>
        {targets.map(({ classRecord }) => (
          <ListRow
            key={classRecord.id}
            title={classRecord.name}
            subtitle={classRecord.archived ? 'Archived' : undefined}
            onPress={() => onSelect(classRecord)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function CopyPieceDialog({ piece, onClose }: { piece: Piece; onClose: () => void }) {
  const copyPiece = useCallable('copyPiece');
  const addRequestId = useRequestIds();
  const copy = useMutation({
    mutationFn: (target: ClassRecord) =>
      copyPiece(addRequestId({ pieceId: piece.id, targetClassId: target.id })),
  });
  return (
    <Dialog title={`Copy ${piece.title}`} onClose={onClose}>
      <ErrorNotice error={copy.error} />
      {(copy.isIdle || copy.isError) && <TargetList sourceClassId={piece.classId} onSelect={copy.mutate} />}
      {copy.isPending && <LoadingState message={`Copying to ${copy.variables.name}…`} />}
      {copy.isSuccess && (
        <>
          <Notice tone="success" message={`Copied to ${copy.variables.name}.`} />
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
