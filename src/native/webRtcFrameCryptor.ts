import {
  RTCFrameCryptorAlgorithm,
  RTCFrameCryptorFactory,
  RTCKeyDerivationAlgorithm,
  RTCRtpSender,
  type RTCFrameCryptor,
  type RTCKeyProvider,
  type RTCKeyProviderOptions,
  type RTCRtpReceiver,
} from '@livekit/react-native-webrtc';

import type { FrameCryptor } from '../services/webRtc';
import { logRejection } from './logRejection';
import type { GuardedPeerConnection } from './webRtcConnection';

const KEY_LENGTH = 32;
/** The library requires a name. With a shared key it has no effect on the cipher. */
const PARTICIPANT_ID = 'peer';

/** The patched library derives a 256-bit key from these. Both phones must use the same salt and algorithm. */
const KEY_PROVIDER_OPTIONS: RTCKeyProviderOptions = {
  sharedKey: true,
  keyDerivationAlgorithm: RTCKeyDerivationAlgorithm.HKDF,
  ratchetSalt: 'baby-monitor frame key',
  // Try no other key, and report the first failure. The default tolerance reports none.
  ratchetWindowSize: 0,
  failureTolerance: 0,
  // Drops empty frames, which carry no authentication tag.
  discardFrameWhenCryptorNotReady: true,
};

/** `internalError` is absent: it marks a frame that arrived before its stream was ready. */
const FAILURE_STATES = ['decryptionFailed', 'encryptionFailed', 'missingKey'];

function createCryptor(
  endpoint: RTCRtpSender | RTCRtpReceiver,
  keyProvider: RTCKeyProvider,
): RTCFrameCryptor {
  const algorithm = RTCFrameCryptorAlgorithm.kAesGcm;
  return endpoint instanceof RTCRtpSender
    ? RTCFrameCryptorFactory.createFrameCryptorForRtpSender(PARTICIPANT_ID, endpoint, algorithm, keyProvider)
    : RTCFrameCryptorFactory.createFrameCryptorForRtpReceiver(
        PARTICIPANT_ID,
        endpoint,
        algorithm,
        keyProvider,
      );
}

/**
 * Resolves once the cryptor is keyed and enabled; until then it passes plaintext. iOS also passes plaintext
 * through a disposed cryptor, so the native objects are disposed only when `connection` closes.
 */
export async function attachFrameCryptor(
  endpoint: RTCRtpSender | RTCRtpReceiver,
  connection: GuardedPeerConnection,
  key: Uint8Array,
  onFailure: () => void,
): Promise<FrameCryptor> {
  if (key.length !== KEY_LENGTH) throw new RangeError(`key has ${key.length} bytes instead of ${KEY_LENGTH}`);
  // Android's native code dereferences the track without a check.
  if (endpoint.track === null) throw new Error(`Sender or receiver ${endpoint.id} has no track`);

  connection.assertOpen('attachFrameCryptor');
  const keyProvider = RTCFrameCryptorFactory.createDefaultKeyProvider(KEY_PROVIDER_OPTIONS);
  connection.runAfterClose(() => logRejection('keyProviderDispose', keyProvider.dispose()));
  await keyProvider.setSharedKey(key);

  connection.assertOpen('attachFrameCryptor');
  const cryptor = createCryptor(endpoint, keyProvider);
  connection.runAfterClose(() => logRejection('frameCryptorDispose', cryptor.dispose()));

  let isDisposed = false;
  cryptor.addEventListener('framecryptorstatechanged', ({ state }) => {
    // `state` is a string at run time, despite its enum type.
    if (!isDisposed && FAILURE_STATES.includes(String(state))) onFailure();
  });
  if (!(await cryptor.setEnabled(true))) throw new Error(`Frame cryptor ${cryptor.id} was not enabled`);

  return {
    dispose() {
      isDisposed = true;
    },
  };
}
