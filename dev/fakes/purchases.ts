import { createObservableValue } from '../../src/services/observable';
import type { Ownership, PurchaseResult, PurchaseService } from '../../src/services/purchases';

export const FAKE_STORE_BEHAVIORS = ['success', 'cancel', 'error', 'pending', 'slow'] as const;
/** `error` rejects every request and `slow` answers none. The others select the result of `buy`. */
export type FakeStoreBehavior = (typeof FAKE_STORE_BEHAVIORS)[number];

const FAKE_PRICE = '$9.99';
export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

type RequestName = Exclude<keyof PurchaseService, 'subscribe' | 'disconnect'>;

interface FakePurchases extends PurchaseService {
  /** Every request so far, in order. */
  requests: RequestName[];
  setBehavior(behavior: FakeStoreBehavior): void;
  /** Changes the store account, as an approval or a purchase on another device does. */
  setOwnership(status: Ownership['status']): void;
  isConnected(): boolean;
  isPurchaseFinished(): boolean;
}

export function createFakePurchases(): FakePurchases {
  const requests: RequestName[] = [];
  const ownershipStatus = createObservableValue<Ownership['status']>('notOwned');
  let behavior: FakeStoreBehavior = 'success';
  let isConnected = false;
  let isPurchaseFinished = false;

  async function handleRequest<Result>(name: RequestName, getResult: () => Result): Promise<Result> {
    requests.push(name);
    isConnected = true;
    if (behavior === 'error') throw new Error(`${name} failed: the fake store's behavior is "error"`);
    return behavior === 'slow' ? new Promise(() => {}) : getResult();
  }

  function getOwnership(): Ownership {
    const status = ownershipStatus.getValue();
    return status === 'purchased' ? { status, token: FAKE_PURCHASE_TOKEN } : { status };
  }

  function buyProduct(): PurchaseResult {
    if (ownershipStatus.getValue() === 'purchased') return getOwnership();
    if (behavior === 'cancel') return { status: 'cancelled' };
    ownershipStatus.setValue(behavior === 'pending' ? 'pending' : 'purchased');
    return getOwnership();
  }

  return {
    requests,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    setOwnership: ownershipStatus.setValue,
    isConnected: () => isConnected,
    isPurchaseFinished: () => isPurchaseFinished,

    getPrice: () => handleRequest('getPrice', () => FAKE_PRICE),
    buy: () => handleRequest('buy', buyProduct),
    getOwnership: () => handleRequest('getOwnership', getOwnership),
    restore: () => handleRequest('restore', getOwnership),
    finishPurchase: () =>
      handleRequest('finishPurchase', () => {
        isPurchaseFinished = ownershipStatus.getValue() === 'purchased';
      }),
    subscribe: (listener) =>
      ownershipStatus.subscribe(() => {
        if (isConnected) listener();
      }),
    disconnect() {
      isConnected = false;
    },
  };
}
