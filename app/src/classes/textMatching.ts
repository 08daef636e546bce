import type { Membership } from '@tactus/core';

/** Removes the differences that keyboards introduce: letter case, diacritics, curly quotes and dashes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-')
    .toLowerCase();
}

/** Returns the members whose name or instrument contains each word of `searchText`. */
export function searchMembers(members: Membership[], searchText: string): Membership[] {
  const words = foldText(searchText).split(/\s+/);
  return members.filter(({ displayName, instrument }) => {
    const memberText = foldText(`${displayName} ${instrument ?? ''}`);
    return words.every((word) => memberText.includes(word));
  });
}
