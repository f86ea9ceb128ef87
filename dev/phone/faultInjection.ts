import type { Services } from '../../src/services/services';
import type { TcpSocket } from '../../src/services/tcp';

interface FaultInjection {
  /** The given services, with the faults below available. */
  services: Services;
  /** Inverts one bit of the next sealed control frame that this device sends. */
  corruptNextControlFrame(): void;
  /**
   * Seals the next outgoing media track with a corrupted key, so that its frames fail authentication as
   * corrupted ones do. The phone's frame cryptor gives JavaScript no access to the frames themselves.
   */
  corruptNextMediaTrack(): void;
  advanceWallTime(durationMs: number): void;
}

function invertLastBit(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte, index) => (index === bytes.length - 1 ? byte ^ 1 : byte));
}

export function createFaultInjection(services: Services): FaultInjection {
  const { clock, tcp, webRtc } = services;
  let corruptsControlFrame = false;
  let corruptsMediaTrack = false;
  let wallOffsetMs = 0;

  function interceptWrites(socket: TcpSocket): TcpSocket {
    const writeData = socket.write.bind(socket);
    socket.write = (data) => {
      writeData(corruptsControlFrame ? invertLastBit(data) : data);
      corruptsControlFrame = false;
    };
    return socket;
  }

  return {
    services: {
      ...services,
      clock: { ...clock, getWallTimeMs: () => clock.getWallTimeMs() + wallOffsetMs },
      tcp: {
        createServer: (onConnection) => tcp.createServer((socket) => onConnection(interceptWrites(socket))),
        createConnection: (options, onConnect) => interceptWrites(tcp.createConnection(options, onConnect)),
      },
      webRtc: {
        ...webRtc,
        attachEncryptor(sender, options) {
          const key = corruptsMediaTrack ? invertLastBit(options.key) : options.key;
          corruptsMediaTrack = false;
          return webRtc.attachEncryptor(sender, { ...options, key });
        },
      },
    },
    corruptNextControlFrame: () => void (corruptsControlFrame = true),
    corruptNextMediaTrack: () => void (corruptsMediaTrack = true),
    advanceWallTime: (durationMs) => void (wallOffsetMs += durationMs),
  };
}
