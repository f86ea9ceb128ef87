/** The addresses of the control connection. Media may use no others. */
export interface Route {
  localAddress: string;
  remoteAddress: string;
}

/** True for a UDP host candidate on `address`. Reflexive, relay, TCP and other interfaces' candidates fail. */
export function isHostCandidateOnAddress(candidate: string, address: string): boolean {
  // candidate:<foundation> <component> <transport> <priority> <address> <port> typ <type> ...
  const [, , transport, , candidateAddress, , , type] = candidate.split(' ');
  return transport?.toLowerCase() === 'udp' && candidateAddress === address && type === 'host';
}
