import { createControlHandshake, generateCredentials } from '../../src/protocol/credentials';
import type { CryptoService } from '../../src/services/crypto';

/** Completes a handshake, encrypts `plaintext` as the initiator, and returns what the responder decrypts. */
export function transferAfterHandshake(
  initiatorCrypto: CryptoService,
  responderCrypto: CryptoService,
  plaintext: Uint8Array,
): Uint8Array | null {
  const credentials = generateCredentials(initiatorCrypto);
  const initiator = createControlHandshake(initiatorCrypto, credentials, 'initiator');
  const responder = createControlHandshake(responderCrypto, credentials, 'responder');
  responder.readMessage(initiator.writeMessage());
  initiator.readMessage(responder.writeMessage());
  const ciphertext = initiator.splitCiphers().sendCipher.encryptMessage(plaintext);
  return responder.splitCiphers().receiveCipher.decryptMessage(ciphertext);
}
