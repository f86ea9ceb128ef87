import { isHostCandidateOnAddress } from './iceCandidateFilter';

test('accepts a UDP host candidate on the address', () => {
  expect(
    isHostCandidateOnAddress('candidate:1 1 UDP 1 192.168.1.2 5000 typ host generation 0', '192.168.1.2'),
  ).toBe(true);
});

test.each([
  ['another interface', 'candidate:1 1 udp 1 10.8.0.2 5000 typ host'],
  ['a longer address with the same prefix', 'candidate:1 1 udp 1 192.168.1.20 5000 typ host'],
  ['a reflexive candidate', 'candidate:1 1 udp 1 192.168.1.2 5000 typ srflx raddr 192.168.1.2 rport 1'],
  ['a relay candidate', 'candidate:1 1 udp 1 192.168.1.2 5000 typ relay'],
  ['a TCP candidate', 'candidate:1 1 tcp 1 192.168.1.2 9 typ host tcptype active'],
  ['an mDNS name', 'candidate:1 1 udp 1 3f2a.local 5000 typ host'],
  ['the end-of-candidates marker', ''],
])('rejects %s', (_description, candidate) => {
  expect(isHostCandidateOnAddress(candidate, '192.168.1.2')).toBe(false);
});
