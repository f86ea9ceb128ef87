import type { TcpSocket } from '../../src/services/tcp';

type SocketEvent = 'data' | 'end' | 'error' | 'close';

/** `null` is the end of the stream. */
export type Segment = Uint8Array | null;

export interface LanSocket {
  socket: TcpSocket;
  isClosed(): boolean;
  /** Completes the connection. `sendSegment` transmits to the peer. */
  attachPeer(sendSegment: (segment: Segment) => void): void;
  receiveSegment(segment: Segment): void;
  /** Closes the socket with an `error` event. */
  failConnection(): void;
}

interface LanSocketOptions {
  localAddress: string;
  remoteAddress: string;
  /** Runs `task` asynchronously. */
  deferTask(task: () => void): void;
  onClose(): void;
}

/** One end of an in-memory TCP connection. Like a phone's socket, it throws on a write while not open. */
export function createLanSocket({
  localAddress,
  remoteAddress,
  deferTask,
  onClose,
}: LanSocketOptions): LanSocket {
  const listeners: { event: SocketEvent; listener: (chunk: Uint8Array) => void }[] = [];
  let sendSegment: ((segment: Segment) => void) | null = null;
  let isClosed = false;

  function emitEvent(event: SocketEvent, chunk: Uint8Array = new Uint8Array()) {
    for (const entry of listeners) if (entry.event === event) entry.listener(chunk);
  }

  function writeData(data: Uint8Array) {
    if (isClosed || sendSegment === null) {
      throw new Error(`write on a socket from ${localAddress} to ${remoteAddress} that is not open`);
    }
    sendSegment(Uint8Array.from(data));
  }

  function closeSocket(cause?: 'end' | 'error') {
    if (isClosed) return;
    isClosed = true;
    sendSegment?.(null);
    onClose();
    deferTask(() => emitEvent('close'));
    if (cause) emitEvent(cause);
  }

  return {
    socket: {
      localAddress,
      remoteAddress,
      write: writeData,
      end(data) {
        writeData(data);
        closeSocket();
      },
      destroy: () => closeSocket(),
      setNoDelay() {},
      on(event: SocketEvent, listener: (chunk: Uint8Array) => void) {
        listeners.push({ event, listener });
      },
    },
    isClosed: () => isClosed,
    attachPeer(sendToPeer) {
      sendSegment = sendToPeer;
    },
    receiveSegment(segment) {
      if (isClosed) return;
      if (segment === null) closeSocket('end');
      else emitEvent('data', segment);
    },
    failConnection: () => closeSocket('error'),
  };
}
