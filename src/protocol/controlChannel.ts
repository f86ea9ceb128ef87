import * as v from 'valibot';

import type { Services } from '../services/services';
import type { TcpSocket } from '../services/tcp';
import { encodeUtf8 } from './bytes';
import type { FrameSocket } from './frameSocket';
import { MAX_FRAME_LENGTH } from './framing';
import { parseJson } from './json';
import type { TransportCiphers } from './noiseHandshake';
import { TAG_LENGTH } from './primitives';

const MAX_MESSAGE_LENGTH = MAX_FRAME_LENGTH - TAG_LENGTH;

export type LinkServices = Pick<Services, 'tcp' | 'crypto' | 'clock'>;

/** One encrypted TCP connection. */
export interface ControlChannel<Outgoing> {
  localAddress: string;
  remoteAddress: string;
  /**
   * Has no effect on a closed channel. Throws a RangeError, and leaves the channel usable, when the JSON of
   * `message` exceeds MAX_MESSAGE_LENGTH.
   */
  send(message: Outgoing): void;
  /** Flushes `finalMessage` and zeroes the connection's keys. No handler is called afterwards. */
  close(finalMessage?: Outgoing): void;
}

export interface ChannelHandlers<Incoming> {
  onMessage(message: Incoming): void;
  /** An outage: the socket closed or failed, or an authentic message did not match the schema. */
  onClose(): void;
  /** Nothing more is received. The channel stays open, so that `close` can send the reason. */
  onDecryptFailure(): void;
}

/** A channel, and the control over its input that only the listener and the connector have. */
export interface ControlConnection<Outgoing, Incoming> {
  channel: ControlChannel<Outgoing>;
  /** Directs the following messages to `handlers`. */
  setHandlers(handlers: ChannelHandlers<Incoming>, maxFrameLength?: number): void;
}

interface ControlConnectionOptions<Incoming> {
  socket: TcpSocket;
  frameSocket: FrameSocket;
  ciphers: TransportCiphers;
  incomingSchema: v.GenericSchema<unknown, Incoming>;
}

/** Takes ownership of `frameSocket` and `ciphers`. The caller must call `setHandlers` synchronously. */
export function createControlConnection<Outgoing, Incoming>({
  socket,
  frameSocket,
  ciphers: { sendCipher, receiveCipher },
  incomingSchema,
}: ControlConnectionOptions<Incoming>): ControlConnection<Outgoing, Incoming> {
  let state: 'open' | 'decryptFailed' | 'closed' = 'open';

  function encryptMessage(message: Outgoing): Uint8Array {
    const plaintext = encodeUtf8(JSON.stringify(message));
    // Checked first: encrypting a message that is not sent would desynchronize the nonce counters.
    if (plaintext.length > MAX_MESSAGE_LENGTH) {
      throw new RangeError(
        `message length ${plaintext.length} exceeds MAX_MESSAGE_LENGTH ${MAX_MESSAGE_LENGTH}`,
      );
    }
    return sendCipher.encryptMessage(plaintext);
  }

  function closeChannel(finalMessage?: Outgoing) {
    if (state === 'closed') return;
    frameSocket.close(finalMessage === undefined ? undefined : encryptMessage(finalMessage));
    state = 'closed';
    sendCipher.dispose();
    receiveCipher.dispose();
  }

  function reportOutage(handlers: ChannelHandlers<Incoming>) {
    closeChannel();
    handlers.onClose();
  }

  function receiveFrame(frame: Uint8Array, handlers: ChannelHandlers<Incoming>) {
    if (state !== 'open') return;
    const plaintext = receiveCipher.decryptMessage(frame);
    if (plaintext === null) {
      state = 'decryptFailed';
      return handlers.onDecryptFailure();
    }
    const result = v.safeParse(incomingSchema, parseJson(new TextDecoder().decode(plaintext)));
    if (result.success) handlers.onMessage(result.output);
    else reportOutage(handlers);
  }

  return {
    channel: {
      // An address is undefined only on a socket that has been reset, whose `close` event follows.
      localAddress: socket.localAddress ?? '',
      remoteAddress: socket.remoteAddress ?? '',
      send(message) {
        if (state !== 'closed') frameSocket.sendFrame(encryptMessage(message));
      },
      close: closeChannel,
    },
    setHandlers(handlers, maxFrameLength = MAX_FRAME_LENGTH) {
      frameSocket.setReceiver({
        maxFrameLength,
        onFrame: (frame) => receiveFrame(frame, handlers),
        onClose: () => reportOutage(handlers),
      });
    },
  };
}
