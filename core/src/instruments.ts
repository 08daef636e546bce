import type { Membership, Part, PartPick } from './schemas/records';

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi'];

/** Maps spellings of one part name ("B♭ Clarinet II", "2nd clarinet in Bb") to one key. */
export function getInstrumentKey(instrument: string): string {
  const words =
    instrument
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/♭|[\s-]flat\b/g, 'b')
      .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
      .match(/\d+|[^\d\s.,()_-]+/g) ?? [];
  return words
    .filter((word) => word !== 'in')
    .map((word) => (ROMAN_NUMERALS.includes(word) ? String(ROMAN_NUMERALS.indexOf(word) + 1) : word))
    .sort()
    .join(' ');
}

/** Resolves a member's part among one piece's parts: the pick for that piece, else the instrument's name. */
export function findOwnPart<PiecePart extends Pick<Part, 'id' | 'instrument'>>(
  pieceParts: readonly PiecePart[],
  membership: Pick<Membership, 'partId' | 'instrument'>,
  picks: readonly Pick<PartPick, 'partId'>[],
): PiecePart | undefined {
  const instrumentKey = membership.instrument === null ? null : getInstrumentKey(membership.instrument);
  return (
    pieceParts.find((part) => picks.some((pick) => pick.partId === part.id)) ??
    pieceParts.find((part) => part.id === membership.partId) ??
    pieceParts.find((part) => getInstrumentKey(part.instrument) === instrumentKey)
  );
}
