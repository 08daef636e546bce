import type { NetworkInterfaceInfo } from 'node:os';

import { SetupError } from '../setupError';

type NetworkInterfaces = Record<string, Pick<NetworkInterfaceInfo, 'address'>[] | undefined>;

/** Container bridges, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_NAME =
  /^(br-|bridge|docker|veth|virbr|vbox|virtualbox|vmnet|vmware|tap|u?tun|wg|zt)/i;

/** The private IPv4 ranges, the commonest on Wi-Fi first. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** Selects this computer's address on the local network from the result of `os.networkInterfaces()`. */
export function selectLanAddress(interfaces: NetworkInterfaces): string {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, entries = []]) => entries.map(({ address }) => address));
  const [lanAddress] = PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)));
  if (!lanAddress)
    throw new SetupError("--lan found no private IPv4 address: join the phone's network first.");
  return lanAddress;
}
