export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;

/** @param getRandomInt returns a uniform integer in [0, upperBound). */
export function generateJoinCode(getRandomInt: (upperBound: number) => number): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(getRandomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
}
