import QuickCrypto, { type DiffieHellmanOptions } from 'react-native-quick-crypto';

import type { CryptoService } from '../services/crypto';

export function createCryptoService(): CryptoService {
  return {
    ...QuickCrypto,
    // The library declares one signature for both forms. Without a callback it returns the secret.
    diffieHellman: (keys) => QuickCrypto.diffieHellman(keys as DiffieHellmanOptions) as Uint8Array,
  };
}
