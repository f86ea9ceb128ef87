import type {
  FrameCryptor,
  FrameCryptorOptions,
  RtpReceiver,
  RtpSender,
  WebRtcService,
} from '../../src/services/webRtc';
import { corruptSealedFrame, type EncodedFrame, importFrameKey, openFrame, sealFrame } from './frameCipher';

/** Chromium's encoded transform API, which TypeScript's DOM library does not declare. */
interface EncodedStreamSource {
  createEncodedStreams(): { readable: ReadableStream<EncodedFrame>; writable: WritableStream<EncodedFrame> };
}

export interface BrowserFrameCryptors extends Pick<WebRtcService, 'attachEncryptor' | 'attachDecryptor'> {
  /** Corrupts the next frame that this phone sends, after it is sealed. */
  corruptNextFrame(): void;
  /** Makes every encryptor that is attached from now on seal with a random key. */
  enableWrongKey(): void;
}

/** `transformData` resolves with the frame's new data, or with null to drop the frame. */
function attachTransform(
  source: RtpSender | RtpReceiver,
  { onFailure }: FrameCryptorOptions,
  transformData: (frame: EncodedFrame) => Promise<ArrayBuffer | null>,
): FrameCryptor {
  const { readable, writable } = (source as typeof source & EncodedStreamSource).createEncodedStreams();
  let isDisposed = false;

  const transformStream = new TransformStream<EncodedFrame, EncodedFrame>({
    async transform(frame, controller) {
      // Opus emits empty frames during discontinuous transmission.
      if (isDisposed || frame.data.byteLength === 0) return;
      const data = await transformData(frame).catch(() => {
        if (!isDisposed) onFailure();
        return null;
      });
      if (data === null) return;
      frame.data = data;
      controller.enqueue(frame);
    },
  });
  readable.pipeThrough(transformStream).pipeThrough({ writable, readable: new ReadableStream() });

  return {
    dispose() {
      isDisposed = true;
    },
  };
}

/** A dropped frame leaves no gap in the RTP sequence numbers, so the receiver would not ask for this itself. */
function requestKeyFrame(sender: RTCRtpSender): void {
  void sender.setParameters(sender.getParameters(), { encodingOptions: [{ keyFrame: true }] });
}

/** While `isLinkUp` returns false, the encryptors drop every frame. */
export function createBrowserFrameCryptors(isLinkUp: () => boolean): BrowserFrameCryptors {
  let isCorruptionPending = false;
  let isWrongKeyEnabled = false;

  return {
    async attachEncryptor(sender, options) {
      const key = await importFrameKey(
        isWrongKeyEnabled ? crypto.getRandomValues(new Uint8Array(32)) : options.key,
      );
      let wasLinkUp = true;

      return attachTransform(sender, options, async (frame) => {
        if (isLinkUp() && !wasLinkUp && sender.track?.kind === 'video')
          requestKeyFrame(sender as RTCRtpSender);
        wasLinkUp = isLinkUp();
        if (!wasLinkUp) return null;

        const sealedFrame = await sealFrame(key, frame);
        if (isCorruptionPending) corruptSealedFrame(sealedFrame);
        isCorruptionPending = false;
        return sealedFrame;
      });
    },
    async attachDecryptor(receiver, options) {
      const key = await importFrameKey(options.key);
      return attachTransform(receiver, options, (frame) => openFrame(key, frame));
    },
    corruptNextFrame() {
      isCorruptionPending = true;
    },
    enableWrongKey() {
      isWrongKeyEnabled = true;
    },
  };
}
