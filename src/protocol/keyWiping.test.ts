import nodeCrypto from 'node:crypto';

import { ATTEMPT_TIMEOUT_MS, createLinkNetwork, PING } from '../../test/support/controlLink';
import type { CryptoService } from '../services/crypto';
import { createCipherState } from './cipherState';

/** A Camera and a Viewer whose crypto service keeps a reference to each secret buffer that it sees. */
async function createInspectedNetwork() {
  const secrets: Uint8Array[] = [];
  function recordSecret<Bytes extends Uint8Array>(bytes: Bytes): Bytes {
    secrets.push(bytes);
    return bytes;
  }
  const publicKeys = new Set<string>();
  const crypto: CryptoService = {
    ...nodeCrypto,
    randomBytes(byteCount) {
      const bytes = nodeCrypto.randomBytes(byteCount);
      return byteCount === 32 ? recordSecret(bytes) : bytes;
    },
    hkdfSync(digest, inputKey, chainingKey, info, byteCount) {
      recordSecret(inputKey);
      recordSecret(chainingKey);
      return recordSecret(
        new Uint8Array(nodeCrypto.hkdfSync(digest, inputKey, chainingKey, info, byteCount)),
      );
    },
    createCipheriv: (algorithm, key, nonce) => nodeCrypto.createCipheriv(algorithm, recordSecret(key), nonce),
    createDecipheriv: (algorithm, key, nonce) =>
      nodeCrypto.createDecipheriv(algorithm, recordSecret(key), nonce),
    createPrivateKey: (input) => nodeCrypto.createPrivateKey({ ...input, key: recordSecret(input.key) }),
  };
  const network = await createLinkNetwork(crypto);
  // The handshake also passes each ephemeral public key to HKDF.
  network.lan.subscribeToTraffic(({ bytes }) => publicKeys.add(bytes.subarray(2, 34).join()));

  /** Ends the session as its owner does, and returns the secrets that are still readable. */
  async function closeAndListSecrets() {
    network.camera.listener.close();
    network.camera.target.credentials.key.fill(0);
    await network.clock.advanceTime(ATTEMPT_TIMEOUT_MS);
    expect(secrets.length).toBeGreaterThan(3);
    return secrets.filter((bytes) => bytes.some(Boolean) && !publicKeys.has(bytes.join()));
  }
  return { ...network, closeAndListSecrets };
}

test('zeroes every key after a session', async () => {
  const { runAttempt, closeAndListSecrets } = await createInspectedNetwork();
  const { channel } = (await runAttempt()).getConnection();

  channel.close(PING);

  expect(await closeAndListSecrets()).toEqual([]);
});

test('zeroes every key after a replaced connection and a refused Viewer', async () => {
  const { runAttempt, closeAndListSecrets } = await createInspectedNetwork();

  await runAttempt();
  await runAttempt();
  await runAttempt({ resumeToken: 'second-viewer' });

  expect(await closeAndListSecrets()).toEqual([]);
});

test('zeroes every key after a failed handshake', async () => {
  const { viewerHost, runAttempt, closeAndListSecrets } = await createInspectedNetwork();

  viewerHost.corruptNextWrite();
  await runAttempt();

  expect(await closeAndListSecrets()).toEqual([]);
});

test('zeroes every key after an attempt that times out', async () => {
  const { viewerHost, runAttempt, closeAndListSecrets } = await createInspectedNetwork();

  viewerHost.setLinkUp(false);
  await runAttempt();

  expect(await closeAndListSecrets()).toEqual([]);
});

test('never encrypts with a zeroed key', () => {
  const cipher = createCipherState(nodeCrypto, nodeCrypto.randomBytes(32));

  cipher.dispose();

  expect(() => cipher.encryptMessage(Uint8Array.of(1))).toThrow('used after dispose');
});
