/** A fake of expo-iap's native module. It follows OpenIAP 3.6 for the platform under test. */
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

export const BRIDGE_PURCHASE_TOKEN = 'bridge-purchase-token';

const isIos = Platform.OS === 'ios';

function createInitialState() {
  return {
    isConnected: false,
    isReachable: true,
    productId: 'unlock_full_app',
    ownership: 'notOwned' as 'notOwned' | 'pending' | 'purchased',
    /** `purchased`, `pending` or an OpenIAP error code. */
    paymentSheetResult: 'purchased',
    isSignInCancelled: false,
    isAcknowledgementRefused: false,
    /** Finished on iOS, acknowledged on Android. */
    isFinished: false,
    isConsumed: false,
    /** The names of the native functions that were called, in order. */
    calls: [] as string[],
  };
}

const state = createInitialState();
const emitter = new EventEmitter();

function createNativeError(code: string): Error {
  const envelope = { code, message: `failed for token ${BRIDGE_PURCHASE_TOKEN}`, platform: Platform.OS };
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(envelope)}`), { code });
}

function createPurchase() {
  return {
    id: '2000000001',
    transactionId: '2000000001',
    productId: state.productId,
    purchaseState: state.ownership,
    purchaseToken: BRIDGE_PURCHASE_TOKEN,
    transactionDate: 1_800_000_000_000,
    quantity: 1,
    isAutoRenewing: false,
    ...(isIos ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: state.isFinished }),
  };
}

function failPurchase(code: string) {
  // Android posts the event to the main thread, so it can arrive after the empty result.
  setImmediate(() => emitter.emit('purchase-error', { code, message: code }));
  if (isIos) throw createNativeError(code);
  return [];
}

const requests = {
  fetchProducts() {
    if (!state.isReachable) throw createNativeError('network-error');
    return [{ id: state.productId, platform: Platform.OS, type: 'in-app', displayPrice: '9,99 €' }];
  },
  getAvailableItems() {
    // StoreKit does not list a purchase that waits for approval.
    const isListed = state.ownership === 'purchased' || (state.ownership === 'pending' && !isIos);
    return isListed ? [createPurchase()] : [];
  },
  requestPurchase() {
    const result = state.paymentSheetResult;
    if (result !== 'purchased' && result !== 'pending') return failPurchase(result);
    state.ownership = result;
    if (result === 'pending' && isIos) return failPurchase('deferred-payment');
    emitter.emit('purchase-updated', createPurchase());
    return isIos ? createPurchase() : [createPurchase()];
  },
  syncIOS() {
    if (!state.isSignInCancelled) return true;
    throw Object.assign(new Error('Caused by: User cancelled the purchase flow'), { code: 'ERR_UNEXPECTED' });
  },
  finishTransaction(_purchase: unknown, isConsumable: boolean) {
    Object.assign(state, { isFinished: true, isConsumed: isConsumable });
    return true;
  },
  acknowledgePurchaseAndroid() {
    state.isFinished = !state.isAcknowledgementRefused;
    return { responseCode: 0 };
  },
  consumePurchaseAndroid() {
    state.isConsumed = true;
    return { responseCode: 0 };
  },
  endConnection() {
    state.isConnected = false;
    return true;
  },
};

const nativeModule = {
  addListener(eventName: string, listener: (payload: unknown) => void) {
    emitter.on(eventName, listener);
    return { remove: () => void emitter.off(eventName, listener) };
  },
  async initConnection() {
    state.calls.push('initConnection');
    // StoreKit connects without a network.
    if (!state.isReachable && !isIos) throw createNativeError('init-connection');
    state.isConnected = true;
    return true;
  },
  ...Object.fromEntries(
    Object.entries(requests).map(([name, handleRequest]) => [
      name,
      async (...parameters: [unknown, boolean]) => {
        state.calls.push(name);
        if (!state.isConnected) throw createNativeError('not-prepared');
        return handleRequest(...parameters);
      },
    ]),
  ),
};

/** Registers the native module and resets it. Change the returned `state` to script the store. */
export function installIapBridge() {
  Object.assign(globalThis.expo.modules, { ExpoIap: nativeModule });
  emitter.removeAllListeners();

  return {
    state: Object.assign(state, createInitialState()),
    getErrorListenerCount: () => emitter.listenerCount('purchase-error'),
    /** Completes a pending purchase. The id differs from earlier ones, as a new transaction's does. */
    approvePurchase() {
      state.ownership = 'purchased';
      emitter.emit('purchase-updated', { ...createPurchase(), id: '2000000002' });
    },
  };
}
