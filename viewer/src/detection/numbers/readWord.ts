import digitWeights from '../classifiers/digitWeights.json';
import { extractDigitFeatures } from '../classifiers/features';
import { classifyFeatures, decodeNetwork } from '../classifiers/network';
import type { Bitmap, Box } from '../image/bitmap';
import { listSegments } from './segments';

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const BEAM_WIDTH = 4;
const MIN_PROBABILITY = 0.0005;

const digitNetwork = decodeNetwork(digitWeights);

export interface NumberGuess {
  value: number;
  probability: number;
}

/** Returns the numbers that `word` could be, most probable first, by a beam search over its segments. */
export function readWord(image: Bitmap, word: Box): NumberGuess[] {
  const guessesByCut = new Map([[word.left, [{ value: 0, probability: 1 }]]]);
  for (const { startCut, endCut, box } of listSegments(image, word)) {
    const prefixes = guessesByCut.get(startCut) ?? [];
    if (prefixes.length === 0) continue;
    const probabilities = classifyFeatures(digitNetwork, extractDigitFeatures(image, box));
    const extensions = prefixes.flatMap(({ value, probability }) =>
      DIGITS.map((digit) => ({
        value: 10 * value + digit,
        probability: probability * (probabilities[digit] ?? 0),
      })),
    );
    const guesses = [...(guessesByCut.get(endCut) ?? []), ...extensions]
      .filter(({ value, probability }) => value > 0 && probability >= MIN_PROBABILITY)
      .sort((first, second) => second.probability - first.probability);
    guessesByCut.set(endCut, guesses.slice(0, BEAM_WIDTH));
  }
  return word.right > word.left ? (guessesByCut.get(word.right) ?? []) : [];
}
