import type { IceCandidate, PeerConnection } from '../../src/services/webRtc';

const ADDRESS_FIELD_INDEX = 4;
const PORT_FIELD_INDEX = 5;

/** The address at which the browser really listens, by candidate port. All phones share one table. */
export type CandidateAddressTable = Map<string, string>;

function replaceAddress(
  { candidate, sdpMid, sdpMLineIndex }: IceCandidate,
  getAddress: (address: string, port: string) => string,
): IceCandidate {
  const fields = candidate.split(' ');
  fields[ADDRESS_FIELD_INDEX] = getAddress(fields[ADDRESS_FIELD_INDEX]!, fields[PORT_FIELD_INDEX]!);
  return { candidate: fields.join(' '), sdpMid, sdpMLineIndex };
}

/** Translates the addresses of the ICE candidates of `connection` to and from `phoneAddress`. */
export function wrapPeerConnection(
  connection: RTCPeerConnection,
  phoneAddress: string,
  addressTable: CandidateAddressTable,
): PeerConnection {
  function translateLocalAddress(browserAddress: string, port: string): string {
    // Without media permission Chromium listens on every interface and reports an mDNS name.
    addressTable.set(port, browserAddress.endsWith('.local') ? '127.0.0.1' : browserAddress);
    return phoneAddress;
  }

  function resolveAddress(address: string, port: string): string {
    const browserAddress = addressTable.get(port);
    if (browserAddress === undefined) throw new Error(`no phone gathered the candidate ${address}:${port}`);
    return browserAddress;
  }

  return {
    get connectionState() {
      return connection.connectionState;
    },
    addTransceiver: (track, { direction, streams }) =>
      connection.addTransceiver(track as MediaStreamTrack, { direction, streams: streams as MediaStream[] }),
    getTransceivers: () => connection.getTransceivers(),
    createOffer: async () => ({ type: 'offer', sdp: (await connection.createOffer()).sdp! }),
    createAnswer: async () => ({ type: 'answer', sdp: (await connection.createAnswer()).sdp! }),
    setLocalDescription: (description) => connection.setLocalDescription(description),
    setRemoteDescription: (description) => connection.setRemoteDescription(description),
    addIceCandidate: async (candidate) =>
      connection.addIceCandidate(replaceAddress(candidate, resolveAddress)),
    restartIce: () => connection.restartIce(),
    getStats: () => connection.getStats(),
    addEventListener(type: string, listener: (event: { candidate: IceCandidate | null }) => void) {
      connection.addEventListener(type, (event) => {
        const candidate = event instanceof RTCPeerConnectionIceEvent ? event.candidate : null;
        listener({ candidate: candidate && replaceAddress(candidate, translateLocalAddress) });
      });
    },
    close: () => connection.close(),
  };
}
