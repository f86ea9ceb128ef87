import type { InterfaceKind, NetworkInterface } from '../services/localNetwork';
import { isLocalAddress, selectLocalInterface } from './address';

function createInterface(kind: InterfaceKind, address: string | null): NetworkInterface {
  return { name: `${kind}0`, kind, address, prefixLength: 24, networkName: kind === 'wifi' ? 'Hotel' : null };
}

describe('isLocalAddress', () => {
  test.each(['10.0.0.1', '10.255.255.254', '172.16.0.1', '172.31.255.254', '192.168.0.1', '169.254.3.4'])(
    'accepts %s',
    (host) => expect(isLocalAddress(host)).toBe(true),
  );

  test.each([
    '9.255.255.255',
    '11.0.0.1',
    '172.15.255.255',
    '172.32.0.1',
    '192.167.0.1',
    '192.169.0.1',
    '169.253.0.1',
    '100.64.0.1',
    '127.0.0.1',
    '0.0.0.0',
    '224.0.0.1',
    '203.0.113.5',
  ])('refuses %s, which is outside the local ranges', (host) => expect(isLocalAddress(host)).toBe(false));

  test.each([
    '',
    '010.0.0.1',
    '10.0.0.01',
    '0x0a.0.0.1',
    '1e1.0.0.1',
    '+10.0.0.1',
    '10.1',
    '167772161',
    '10.0.0.256',
    '10.0.0.1.',
    '10.0..1',
    ' 10.0.0.1',
    '10.0.0.1\n',
    '10.0.0.1:80',
    '10.0.0.1.example.com',
    '１０.0.0.1',
    '::ffff:10.0.0.1',
    'camera.local',
  ])('refuses %j, which is not canonical IPv4', (host) => expect(isLocalAddress(host)).toBe(false));
});

describe('selectLocalInterface', () => {
  const cellular = createInterface('cellular', '10.20.30.40');
  const vpn = createInterface('vpn', '10.8.0.2');
  const wifi = createInterface('wifi', '192.168.1.10');
  const hotspot = createInterface('hotspot', '172.20.10.1');

  test('selects Wi-Fi over cellular and VPN interfaces with private addresses', () => {
    expect(selectLocalInterface([cellular, vpn, wifi])).toEqual({
      status: 'available',
      address: '192.168.1.10',
      networkName: 'Hotel',
      kind: 'wifi',
    });
  });

  test('selects a hotspot over Wi-Fi', () => {
    expect(selectLocalInterface([wifi, hotspot])).toMatchObject({ address: '172.20.10.1', kind: 'hotspot' });
  });

  test('selects a leased address over a link-local one', () => {
    const linkLocal = createInterface('wifi', '169.254.3.4');

    expect(selectLocalInterface([linkLocal, wifi])).toMatchObject({ address: '192.168.1.10' });
  });

  test('selects a link-local address when there is no other', () => {
    expect(selectLocalInterface([createInterface('wifi', '169.254.3.4')])).toMatchObject({
      address: '169.254.3.4',
    });
  });

  test('reports no network when only cellular, VPN and other interfaces exist', () => {
    const other = createInterface('other', '192.168.5.5');

    expect(selectLocalInterface([cellular, vpn, other])).toEqual({ status: 'noNetwork' });
  });

  test.each(['100.64.1.2', '203.0.113.5', null])(
    'reports Wi-Fi with address %s as unsupported',
    (address) => {
      expect(selectLocalInterface([cellular, createInterface('wifi', address)])).toEqual({
        status: 'unsupportedAddress',
        kind: 'wifi',
      });
    },
  );

  test('reports that the interface with an unsupported address is a hotspot', () => {
    expect(selectLocalInterface([createInterface('hotspot', '192.0.0.1')])).toEqual({
      status: 'unsupportedAddress',
      kind: 'hotspot',
    });
  });
});
