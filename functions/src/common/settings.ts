import ipaddr from 'ipaddr.js';

const LOCAL_ADDRESS_RANGES = ['loopback', 'private', 'uniqueLocal'];

export function readSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Setting ${name} is missing. See docs/settings.md.`);
  return value;
}

/** The error omits the value, which may contain a password. */
export function readUrlSetting(name: string, protocols: readonly string[]): URL {
  const url = URL.parse(readSetting(name));
  if (!url?.hostname || !protocols.includes(url.protocol)) {
    throw new Error(`Setting ${name} must be a URL with protocol ${protocols.join(' or ')}`);
  }
  return url;
}

/** Returns the URL's host name, without the brackets of an IPv6 literal. */
export function getHostName(url: URL): string {
  return url.hostname.replace(/^\[|\]$/g, '');
}

/** True for `localhost` and for loopback and private IP addresses. Performs no DNS look-up. */
export function isLocalHost(url: URL): boolean {
  const hostName = getHostName(url);
  if (!ipaddr.isValid(hostName)) return hostName === 'localhost';
  return LOCAL_ADDRESS_RANGES.includes(ipaddr.process(hostName).range());
}
