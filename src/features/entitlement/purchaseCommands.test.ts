import { FAKE_PURCHASE_TOKEN, type FakeStoreBehavior } from '../../../dev/fakes/purchases';
import { createTestNetwork } from '../../../test/support/devices';
import { launchApp } from '../../../test/support/sessions';
import type { PurchaseResult } from '../../services/purchases';
import { closeSession, openViewerScan } from '../session/commands';
import type { AppThunk } from '../store';
import { purchaseRecord } from './entitlementRecords';
import {
  selectIsPurchasePending,
  selectIsUnlocked,
  selectStoreOperation,
  selectStoreOutcome,
  selectTrial,
} from './entitlementSlice';
import {
  buyUnlock,
  loadPrice,
  restorePurchase,
  STORE_PROMPT_TIMEOUT_MS,
  STORE_TIMEOUT_MS,
  UNFINISHED_PURCHASE_LIFETIME_MS,
} from './purchaseCommands';
import { startTrial } from './trialCommands';

function createBuyer(behavior: FakeStoreBehavior = 'success') {
  const network = createTestNetwork();
  const app = launchApp(network.addDevice());
  const { purchases, storage, background } = app.services;
  app.dispatch(startTrial());
  purchases.setBehavior(behavior);

  return {
    app,
    purchases,
    storage,
    clock: network.clock,
    async runCommand(createCommand: () => AppThunk<unknown>) {
      void app.dispatch(createCommand());
      await network.clock.advanceTime(0);
    },
    async relaunchApp() {
      app.dispose();
      purchases.disconnect();
      const nextApp = launchApp(app);
      await network.clock.advanceTime(0);
      return nextApp;
    },
    async returnToForeground() {
      background.visibility.setValue('background');
      background.visibility.setValue('foreground');
      await network.clock.advanceTime(0);
    },
  };
}

/** A buyer whose payment sheet is open until `closePaymentSheet`, which completes the purchase. */
async function createBuyerInPaymentSheet() {
  const buyer = createBuyer();
  let resolveBuy: (result: PurchaseResult) => void;
  jest.spyOn(buyer.purchases, 'buy').mockReturnValue(new Promise((resolve) => (resolveBuy = resolve)));
  await buyer.runCommand(buyUnlock);

  async function closePaymentSheet() {
    buyer.purchases.setOwnership('purchased');
    resolveBuy({ status: 'purchased', token: FAKE_PURCHASE_TOKEN });
    await buyer.clock.advanceTime(0);
  }
  return { ...buyer, closePaymentSheet };
}

describe('buying', () => {
  test('stores the unlock with its token and finishes the purchase', async () => {
    const { runCommand, purchases, storage } = createBuyer();

    await runCommand(buyUnlock);

    expect(purchaseRecord.load(storage)).toEqual({ unlocked: true, purchaseToken: FAKE_PURCHASE_TOKEN });
    expect(purchases.isPurchaseFinished()).toBe(true);
  });

  test('keeps the token out of the state', async () => {
    const { app, runCommand } = createBuyer();

    await runCommand(buyUnlock);

    expect(JSON.stringify(app.store.getState())).not.toContain(FAKE_PURCHASE_TOKEN);
  });

  test('sends one request for a double tap', async () => {
    const { app, runCommand, purchases } = createBuyer();

    void app.dispatch(buyUnlock());
    await runCommand(buyUnlock);

    expect(purchases.requests.filter((name) => name === 'buy')).toHaveLength(1);
  });

  test.each(['cancel', 'error'] as const)('changes no stored record on %s', async (behavior) => {
    const { runCommand, storage } = createBuyer(behavior);
    const previousEntries = new Map(storage.entries);

    await runCommand(buyUnlock);

    expect(storage.entries).toEqual(previousEntries);
  });

  test('reports a slow store after STORE_TIMEOUT_MS and leaves the trial unchanged', async () => {
    const { app, runCommand, clock } = createBuyer('slow');
    const previousTrial = app.select(selectTrial);

    await runCommand(buyUnlock);
    await clock.advanceTime(STORE_TIMEOUT_MS);

    expect(app.select(selectStoreOutcome)).toBe('unavailable');
    expect(app.select(selectTrial)).toBe(previousTrial);
  });

  test('waits longer than STORE_TIMEOUT_MS for the payment sheet', async () => {
    const { app, clock } = await createBuyerInPaymentSheet();

    await clock.advanceTime(4 * STORE_TIMEOUT_MS);

    expect(app.select(selectStoreOperation)).toBe('buy');
  });

  test('unlocks when the payment sheet succeeds after its timeout', async () => {
    const { app, clock, closePaymentSheet } = await createBuyerInPaymentSheet();
    await clock.advanceTime(STORE_PROMPT_TIMEOUT_MS);

    await closePaymentSheet();

    expect(app.select(selectIsUnlocked)).toBe(true);
  });

  test('unlocks at the next launch after a kill during the payment', async () => {
    const { app, purchases, relaunchApp } = await createBuyerInPaymentSheet();
    app.dispose();
    purchases.setOwnership('purchased');

    expect((await relaunchApp()).select(selectIsUnlocked)).toBe(true);
  });

  test('retries a failed confirmation on return to the foreground', async () => {
    const { runCommand, purchases, returnToForeground } = createBuyer();
    jest.spyOn(purchases, 'finishPurchase').mockRejectedValueOnce(new Error('network-error'));
    await runCommand(buyUnlock);
    expect(purchases.isPurchaseFinished()).toBe(false);

    await returnToForeground();

    expect(purchases.isPurchaseFinished()).toBe(true);
  });

  test('unlocks on a full disk and stores the unlock once there is space', async () => {
    const { app, runCommand, storage, returnToForeground } = createBuyer();
    storage.setDiskFull(true);
    await runCommand(buyUnlock);
    expect(app.select(selectIsUnlocked)).toBe(true);

    storage.setDiskFull(false);
    await returnToForeground();

    expect(purchaseRecord.load(storage)?.unlocked).toBe(true);
  });
});

describe('a pending purchase', () => {
  test('stays locked and pending across a launch', async () => {
    const { runCommand, relaunchApp } = createBuyer('pending');
    await runCommand(buyUnlock);

    const app = await relaunchApp();

    expect([app.select(selectIsUnlocked), app.select(selectIsPurchasePending)]).toEqual([false, true]);
  });

  test('unlocks and is finished when it completes while the app is closed', async () => {
    const { app, runCommand, purchases, relaunchApp } = createBuyer('pending');
    await runCommand(buyUnlock);
    app.dispose();

    purchases.setOwnership('purchased');

    expect((await relaunchApp()).select(selectIsUnlocked)).toBe(true);
    expect(purchases.isPurchaseFinished()).toBe(true);
  });

  test('survives a second request that is cancelled', async () => {
    const { app, runCommand, purchases } = createBuyer('pending');
    await runCommand(buyUnlock);

    purchases.setBehavior('cancel');
    await runCommand(buyUnlock);

    expect(app.select(selectIsPurchasePending)).toBe(true);
  });

  test.each([
    [UNFINISHED_PURCHASE_LIFETIME_MS - 1, true],
    [UNFINISHED_PURCHASE_LIFETIME_MS, false],
  ])('that the store does not list after %i ms has isPending %s', async (elapsedMs, expected) => {
    const { app, runCommand, purchases, clock, returnToForeground } = createBuyer('pending');
    await runCommand(buyUnlock);
    purchases.setOwnership('notOwned');

    await clock.advanceTime(elapsedMs);
    await returnToForeground();

    expect(app.select(selectIsPurchasePending)).toBe(expected);
  });
});

describe('restoring', () => {
  test('shows no sign-in when the store already lists the purchase', async () => {
    const { app, runCommand, purchases } = createBuyer();
    purchases.setOwnership('purchased');

    await runCommand(restorePurchase);

    expect(app.select(selectIsUnlocked)).toBe(true);
    expect(purchases.requests).not.toContain('restore');
  });

  test.each(['error', 'success'] as const)(
    'never revokes an unlock that a store with behavior %s does not list',
    async (behavior) => {
      const { runCommand, purchases, relaunchApp } = createBuyer();
      await runCommand(buyUnlock);
      purchases.setOwnership('notOwned');
      purchases.setBehavior(behavior);

      await runCommand(restorePurchase);

      expect((await relaunchApp()).select(selectIsUnlocked)).toBe(true);
    },
  );
});

describe('the store is not contacted', () => {
  test('at launch or on return to the foreground', async () => {
    const { purchases, returnToForeground } = createBuyer();

    await returnToForeground();

    expect(purchases.requests).toEqual([]);
  });

  test('at a launch after a finished purchase', async () => {
    const { runCommand, purchases, relaunchApp } = createBuyer();
    await runCommand(buyUnlock);
    const requestCount = purchases.requests.length;

    await relaunchApp();

    expect(purchases.requests).toHaveLength(requestCount);
  });

  test('during a session, and its connection is closed', async () => {
    const { app, runCommand, purchases, returnToForeground } = createBuyer('pending');
    await runCommand(buyUnlock);
    const requestCount = purchases.requests.length;

    app.dispatch(openViewerScan());
    await returnToForeground();
    for (const createCommand of [loadPrice, buyUnlock, restorePurchase]) await runCommand(createCommand);

    expect(purchases.requests).toHaveLength(requestCount);
    expect(purchases.isConnected()).toBe(false);
  });

  test('to finish a purchase until the session has closed', async () => {
    const { app, purchases, clock, closePaymentSheet } = await createBuyerInPaymentSheet();
    app.dispatch(openViewerScan());
    await closePaymentSheet();
    expect(purchases.isPurchaseFinished()).toBe(false);

    app.dispatch(closeSession());
    await clock.advanceTime(0);

    expect(purchases.isPurchaseFinished()).toBe(true);
  });
});
