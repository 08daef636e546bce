const MIN_AGREEING_PARTS = 2;

/** Returns the total that more than half of the parts with music share, and at least two; otherwise null. */
export function findConsensusMeasureCount(measureCounts: readonly number[]): number | null {
  const counts = measureCounts.filter((count) => count > 0);
  const consensus = counts.find((candidate) => {
    const voteCount = counts.filter((count) => count === candidate).length;
    return voteCount >= MIN_AGREEING_PARTS && voteCount > counts.length / 2;
  });
  return consensus ?? null;
}
