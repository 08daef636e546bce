/**
 * The first rounds find the offset. The next ones find the drift, and are less than a minute apart so that
 * they reuse one connection. Once the drift is known, a few rounds keep it current.
 */
const PHASES = [
  { untilRound: 4, delayMs: 1000 },
  { untilRound: 12, delayMs: 30_000 },
  { untilRound: 19, delayMs: 50_000 },
  { untilRound: 24, delayMs: 120_000 },
];
const STEADY_DELAY_MS = 210_000;

/** Returns the delay before the next round. `random`, from 0 to 1, varies it by ±10% to spread devices out. */
export function getRoundDelayMs(completedRoundCount: number, random: number): number {
  const phase = PHASES.find(({ untilRound }) => completedRoundCount < untilRound);
  return (phase?.delayMs ?? STEADY_DELAY_MS) * (0.9 + 0.2 * random);
}
