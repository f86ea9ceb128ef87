import type { NetworkInterface } from '../services/localNetwork';

type LocalInterfaceKind = 'wifi' | 'hotspot';

export type InterfaceSelection =
  | { status: 'available'; address: string; networkName: string | null; kind: LocalInterfaceKind }
  | { status: 'noNetwork' }
  | { status: 'unsupportedAddress'; kind: LocalInterfaceKind };

/** Canonical decimal only: resolvers read `010` as octal and `0x0a` as hexadecimal. */
const OCTET_PATTERN = /^(0|[1-9][0-9]{0,2})$/;

/** A hotspot comes first because the user turns it on when the Wi-Fi network blocks devices. */
const KINDS_BY_PRIORITY: LocalInterfaceKind[] = ['hotspot', 'wifi'];

/** True for a canonical dotted IPv4 address in 10/8, 172.16/12, 192.168/16 or 169.254/16. */
export function isLocalAddress(host: string): boolean {
  const octets = host.split('.');
  if (octets.length !== 4 || !octets.every((octet) => OCTET_PATTERN.test(octet) && Number(octet) <= 255)) {
    return false;
  }
  const first = Number(octets[0]);
  const second = Number(octets[1]);
  return (
    first === 10 ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168) ||
    isLinkLocalAddress(host)
  );
}

function isLinkLocalAddress(address: string): boolean {
  return address.startsWith('169.254.');
}

/** Selects by kind first, because cellular and VPN interfaces also have private addresses. */
export function selectLocalInterface(interfaces: NetworkInterface[]): InterfaceSelection {
  const candidates = KINDS_BY_PRIORITY.flatMap((kind) =>
    interfaces.filter((entry) => entry.kind === kind).map((entry) => ({ ...entry, kind })),
  );
  const usable = candidates.flatMap(({ address, networkName, kind }) =>
    address !== null && isLocalAddress(address) ? [{ address, networkName, kind }] : [],
  );
  // A link-local address is self-assigned after DHCP fails, so it is the least likely to be reachable.
  const selected = usable.find(({ address }) => !isLinkLocalAddress(address)) ?? usable[0];

  if (selected) return { status: 'available', ...selected };
  if (candidates[0]) return { status: 'unsupportedAddress', kind: candidates[0].kind };
  return { status: 'noNetwork' };
}
