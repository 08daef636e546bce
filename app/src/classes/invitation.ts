import { encode } from 'uqr';

/** The light margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

/** A run of up to 20 characters that ends at a space if it can. */
const NAME_LINE_PATTERN = /\S.{0,19}(?=\s|$)|\S{1,20}/gu;

/** A `webAppUrl` without a scheme is taken as HTTPS. */
export function parseWebAppUrl(webAppUrl: string): URL {
  return new URL(webAppUrl.includes('://') ? webAppUrl : `https://${webAppUrl}`);
}

export function getJoinLink(webAppUrl: string, joinCode: string): string {
  return `${parseWebAppUrl(webAppUrl).origin}/join/${joinCode}`;
}

/** Reduces a typed code, or a pasted join link, to upper-case characters without spaces. */
export function formatTypedCode(text: string): string {
  const linkCode = /\/join\/(\w+)/i.exec(text)?.[1];
  return (linkCode ?? text).replace(/\s/g, '').toUpperCase();
}

/** Returns an SVG path of the dark modules, one unit each, on a square of `moduleCount` units. */
export function createQrPath(text: string): { path: string; moduleCount: number } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { path: squares.join(''), moduleCount: size };
}

/** Splits a class name into lines, because SVG text does not wrap. */
export function wrapClassName(name: string): string[] {
  return name.match(NAME_LINE_PATTERN) ?? [];
}
