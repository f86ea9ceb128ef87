import { Platform } from 'react-native';

import { BRIDGE_PURCHASE_TOKEN, installIapBridge } from '../../test/native/bridges/iap';
import { createPurchaseService } from './purchases';

const PURCHASED = { status: 'purchased', token: BRIDGE_PURCHASE_TOKEN };

function createService(initialState: Partial<ReturnType<typeof installIapBridge>['state']> = {}) {
  const bridge = installIapBridge();
  Object.assign(bridge.state, initialState);
  return { ...bridge, purchases: createPurchaseService() };
}

test('calls no native function before the first request', () => {
  const { purchases, state } = createService();

  purchases.subscribe(() => {});
  purchases.disconnect();

  expect(state.calls).toEqual([]);
});

describe('getPrice', () => {
  test('resolves with the localized price', async () => {
    await expect(createService().purchases.getPrice()).resolves.toBe('9,99 €');
  });

  test('rejects when the store is unreachable', async () => {
    await expect(createService({ isReachable: false }).purchases.getPrice()).rejects.toThrow(
      'store request failed',
    );
  });

  test('rejects when the store does not list the product', async () => {
    await expect(createService({ productId: 'other' }).purchases.getPrice()).rejects.toThrow('sku-not-found');
  });

  test('succeeds after an earlier failure', async () => {
    const { purchases, state } = createService({ isReachable: false });
    await expect(purchases.getPrice()).rejects.toThrow();

    state.isReachable = true;

    await expect(purchases.getPrice()).resolves.toBe('9,99 €');
  });
});

describe('buy', () => {
  test.each([
    ['purchased', PURCHASED],
    ['pending', { status: 'pending' }],
    ['user-cancelled', { status: 'cancelled' }],
  ])('converts the payment sheet result %s', async (paymentSheetResult, expectedResult) => {
    await expect(createService({ paymentSheetResult }).purchases.buy()).resolves.toEqual(expectedResult);
  });

  test('resolves with the existing purchase when the product is already owned', async () => {
    const { purchases } = createService({ ownership: 'purchased', paymentSheetResult: 'already-owned' });

    await expect(purchases.buy()).resolves.toEqual(PURCHASED);
  });

  test('rejects when the store claims ownership and lists no purchase', async () => {
    const { purchases } = createService({ paymentSheetResult: 'already-owned' });

    await expect(purchases.buy()).rejects.toThrow('already-owned');
  });

  test('rejects with an error that holds only the code', async () => {
    const { purchases } = createService({ paymentSheetResult: 'network-error' });

    const error = await purchases.buy().catch((reason) => reason);

    expect(error.message).toBe('store request failed with code network-error');
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(BRIDGE_PURCHASE_TOKEN);
  });

  test('leaves the transaction unfinished until finishPurchase', async () => {
    const { purchases, state } = createService();

    await purchases.buy();

    expect(state.isFinished).toBe(false);
  });

  test('removes its error listener', async () => {
    const { purchases, getErrorListenerCount } = createService({ paymentSheetResult: 'user-cancelled' });

    await purchases.buy();

    expect(getErrorListenerCount()).toBe(0);
  });
});

describe('getOwnership', () => {
  test('finds a purchase without a sign-in prompt', async () => {
    const { purchases, state } = createService({ ownership: 'purchased' });

    await expect(purchases.getOwnership()).resolves.toEqual(PURCHASED);
    expect(state.calls).not.toContain('syncIOS');
  });

  test('ignores a purchase of another product', async () => {
    const { purchases } = createService({ ownership: 'purchased', productId: 'other' });

    await expect(purchases.getOwnership()).resolves.toEqual({ status: 'notOwned' });
  });

  test('does not report a pending payment as purchased', async () => {
    const { purchases } = createService({ ownership: 'pending' });

    await expect(purchases.getOwnership()).resolves.toEqual({
      status: Platform.select({ ios: 'notOwned', android: 'pending' }),
    });
  });
});

describe('restore', () => {
  test('resolves with the purchase of the account', async () => {
    await expect(createService({ ownership: 'purchased' }).purchases.restore()).resolves.toEqual(PURCHASED);
  });

  test('resolves with notOwned when the account has no purchase', async () => {
    await expect(createService().purchases.restore()).resolves.toEqual({ status: 'notOwned' });
  });

  test('treats a dismissed sign-in, which only iOS shows, as a cancellation', async () => {
    await expect(createService({ isSignInCancelled: true }).purchases.restore()).resolves.toEqual({
      status: Platform.select({ ios: 'cancelled', android: 'notOwned' }),
    });
  });
});

describe('finishPurchase', () => {
  test('finishes the purchase without consuming it', async () => {
    const { purchases, state } = createService({ ownership: 'purchased' });

    await purchases.finishPurchase();

    expect(state).toMatchObject({ isFinished: true, isConsumed: false });
  });

  test('does not acknowledge a purchase twice', async () => {
    const { purchases, state } = createService({ ownership: 'purchased', isFinished: true });

    await purchases.finishPurchase();

    expect(state.calls).not.toContain('acknowledgePurchaseAndroid');
  });

  test('rejects for a pending payment', async () => {
    await expect(createService({ ownership: 'pending' }).purchases.finishPurchase()).rejects.toThrow(
      'item-not-owned',
    );
  });

  test('resolves only if the store recorded the confirmation', async () => {
    const { purchases, state } = createService({ ownership: 'purchased', isAcknowledgementRefused: true });

    const [result] = await Promise.allSettled([purchases.finishPurchase()]);

    expect(result.status).toBe(state.isFinished ? 'fulfilled' : 'rejected');
  });
});

test('notifies a subscriber of an approved purchase without passing the token', () => {
  const { purchases, approvePurchase } = createService({ ownership: 'pending' });
  const listener = jest.fn();
  purchases.subscribe(listener);

  approvePurchase();

  expect(listener.mock.calls).toEqual([[]]);
});

describe('disconnect', () => {
  test('stops the remaining steps of a running operation', async () => {
    const { purchases, state } = createService();

    const result = purchases.buy();
    purchases.disconnect();

    await expect(result).rejects.toThrow('connection-closed');
    expect(state.calls).toEqual(['initConnection', 'endConnection']);
  });

  test('lets the next request connect again', async () => {
    const { purchases } = createService();
    await purchases.getPrice();

    purchases.disconnect();

    await expect(purchases.getPrice()).resolves.toBe('9,99 €');
  });
});
