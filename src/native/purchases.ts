import {
  endConnection,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import type { Ownership, PurchaseResult, PurchaseService } from '../services/purchases';

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
const UNLOCK_PRODUCT_ID = 'unlock_full_app';

/** Holds only the library's error code, because its messages can quote a purchase token. */
class StoreError extends Error {
  constructor(readonly code: string) {
    super(`store request failed with code ${code}`);
  }
}

function createStoreError(error: unknown): StoreError {
  const { code, message } = error as { code?: unknown; message?: unknown };
  // expo-iap passes a dismissed App Store sign-in on with a generic code and this message.
  if (String(message).includes('User cancelled')) return new StoreError(ErrorCode.UserCancelled);
  return new StoreError(typeof code === 'string' ? code : ErrorCode.Unknown);
}

function findUnlock(purchases: Purchase[]): Purchase | undefined {
  const unlocks = purchases.filter(({ productId }) => productId === UNLOCK_PRODUCT_ID);
  return unlocks.find(({ purchaseState }) => purchaseState === 'purchased') ?? unlocks[0];
}

function convertToOwnership(purchase: Purchase | undefined): Ownership {
  switch (purchase?.purchaseState) {
    case 'purchased':
      return { status: 'purchased', token: purchase.purchaseToken ?? purchase.id };
    case 'pending':
      return { status: 'pending' };
    default:
      return { status: 'notOwned' };
  }
}

/** On Android a cancelled or failed request resolves with no purchase, and an event carries the error. */
async function showPaymentSheet(): Promise<Purchase> {
  let errorSubscription: { remove(): void } | undefined;
  const errorEvent = new Promise((resolve) => {
    errorSubscription = purchaseErrorListener(resolve);
  });

  try {
    const result = await requestPurchase({
      type: 'in-app',
      request: { apple: { sku: UNLOCK_PRODUCT_ID }, google: { skus: [UNLOCK_PRODUCT_ID] } },
    });
    const purchase = findUnlock([result ?? []].flat());
    if (purchase === undefined) throw await errorEvent;
    return purchase;
  } finally {
    errorSubscription?.remove();
  }
}

export function createPurchaseService(): PurchaseService {
  let isConnected = false;

  /** Refuses the remaining steps of an operation after `disconnect`, since iOS would reconnect for them. */
  async function callLibrary<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    if (!isConnected) throw new StoreError(ErrorCode.ConnectionClosed);
    try {
      return await sendRequest();
    } catch (error) {
      throw createStoreError(error);
    }
  }

  /** Runs before every operation. It returns at once while connected, and replaces a dropped connection. */
  async function openConnection(): Promise<void> {
    isConnected = true;
    if (!(await callLibrary(initConnection))) throw new StoreError(ErrorCode.InitConnection);
  }

  async function queryUnlock(): Promise<Purchase | undefined> {
    return findUnlock(await callLibrary(getAvailablePurchases));
  }

  async function convertErrorToResult(error: StoreError): Promise<PurchaseResult> {
    switch (error.code) {
      case ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' };
      case ErrorCode.AlreadyOwned: {
        const purchase = await queryUnlock();
        if (purchase === undefined) throw error;
        return convertToOwnership(purchase);
      }
      default:
        throw error;
    }
  }

  return {
    async getPrice() {
      await openConnection();
      const products = await callLibrary(() => fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' }));
      const price = products?.[0]?.displayPrice;
      if (!price) throw new StoreError(ErrorCode.SkuNotFound);
      return price;
    },

    async buy() {
      await openConnection();
      return callLibrary(showPaymentSheet).then(convertToOwnership, convertErrorToResult);
    },

    async getOwnership() {
      await openConnection();
      return convertToOwnership(await queryUnlock());
    },

    async restore() {
      await openConnection();
      return callLibrary(restorePurchases).then(queryUnlock).then(convertToOwnership, convertErrorToResult);
    },

    async finishPurchase() {
      await openConnection();
      const purchase = await queryUnlock();
      if (purchase?.purchaseState !== 'purchased') throw new StoreError(ErrorCode.ItemNotOwned);
      if (isAcknowledged(purchase)) return;

      await callLibrary(() => finishTransaction({ purchase, isConsumable: false }));
      // expo-iap resolves even when Google Play refuses the acknowledgement.
      if (purchase.store !== 'apple' && !isAcknowledged(await queryUnlock())) {
        throw new StoreError(ErrorCode.NotEnded);
      }
    },

    subscribe(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },

    disconnect() {
      if (!isConnected) return;
      isConnected = false;
      // The library releases its listeners even when closing fails, and no caller could do more.
      endConnection().catch(() => {});
    },
  };
}

function isAcknowledged(purchase: Purchase | undefined): boolean {
  return (
    purchase !== undefined && 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true
  );
}
