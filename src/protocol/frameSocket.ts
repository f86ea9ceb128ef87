import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/observable';
import type { TcpSocket } from '../services/tcp';
import { createFrameDecoder, encodeFrame } from './framing';

/** Time that a socket has to flush its final frame before it is destroyed. */
const LINGER_TIMEOUT_MS = 5_000;

interface FrameReceiver {
  /** A longer frame closes the socket before its body is buffered. */
  maxFrameLength: number;
  onFrame(frame: Uint8Array): void;
  /** The peer closed the socket, the socket failed, or a frame exceeded `maxFrameLength`. */
  onClose(): void;
}

export interface FrameSocket {
  /** The next frame goes to `receiver`, even one that arrived in the same chunk as the current frame. */
  setReceiver(receiver: FrameReceiver): void;
  /** Has no effect after the socket has closed. */
  sendFrame(frame: Uint8Array): void;
  /** The receiver is not called again. Of the frames that are still queued, only `finalFrame` is flushed. */
  close(finalFrame?: Uint8Array): void;
}

export function createFrameSocket(
  clock: Clock,
  socket: TcpSocket,
  firstReceiver: FrameReceiver,
): FrameSocket {
  const decoder = createFrameDecoder();
  let receiver = firstReceiver;
  let isClosed = false;
  let cancelLingerTimer: Unsubscribe | undefined;

  function closeSocket(finalFrame?: Uint8Array) {
    if (isClosed) return;
    isClosed = true;
    if (finalFrame === undefined) return socket.destroy();
    cancelLingerTimer = clock.setTimeout(() => socket.destroy(), LINGER_TIMEOUT_MS);
    socket.end(encodeFrame(finalFrame));
  }

  function handleDisconnect() {
    if (isClosed) return;
    closeSocket();
    receiver.onClose();
  }

  socket.on('data', (chunk) => {
    if (isClosed) return;
    decoder.appendChunk(chunk);
    while (!isClosed) {
      const result = decoder.readFrame(receiver.maxFrameLength);
      if (result.status === 'incomplete') return;
      if (result.status === 'oversized') return handleDisconnect();
      receiver.onFrame(result.frame);
    }
  });
  // Android throws a native exception on a write between `end` and `close`, so `end` counts as closed.
  socket.on('end', handleDisconnect);
  socket.on('error', handleDisconnect);
  socket.on('close', () => {
    cancelLingerTimer?.();
    handleDisconnect();
  });

  return {
    setReceiver(nextReceiver) {
      receiver = nextReceiver;
    },
    sendFrame(frame) {
      if (!isClosed) socket.write(encodeFrame(frame));
    },
    close: closeSocket,
  };
}
