import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import { selectIsSessionOpen } from '../session/selectors';
import { observeState, type StoreApi } from '../store';
import { purchaseRecord, trialRecord, unfinishedPurchaseRecord } from './entitlementRecords';
import { entitlementLoaded, selectIsUnlocked, selectTrial } from './entitlementSlice';
import { resolveUnfinishedPurchase } from './purchaseCommands';
import { DAY_MS, getRemainingTrialMs } from './trial';
import { refreshTrial } from './trialCommands';

/** Stores the trial, and refreshes it when the day count changes and when the app's visibility does. */
function startTrialClock(store: StoreApi, { background, clock, storage }: Services): Unsubscribe {
  let cancelRefresh: Unsubscribe | undefined;
  const dispatchRefresh = () => store.dispatch(refreshTrial());

  dispatchRefresh();
  const stopObservingTrial = observeState(store, selectTrial, (trial) => {
    cancelRefresh?.();
    if (trial === null) return;
    // After a failed write the trial continues in memory, and the next refresh writes again.
    trialRecord.save(storage, trial);

    const remainingMs = getRemainingTrialMs(trial);
    if (remainingMs === 0 || selectIsUnlocked(store.getState())) return;
    cancelRefresh = clock.setTimeout(dispatchRefresh, Math.ceil(remainingMs % DAY_MS) || DAY_MS);
  });
  const stopObservingVisibility = background.visibility.subscribe(dispatchRefresh);

  return () => {
    cancelRefresh?.();
    stopObservingTrial();
    stopObservingVisibility();
  };
}

/** Closes the store connection for each session, and resolves an unfinished purchase outside sessions. */
function startPurchaseResolution(store: StoreApi, { background, purchases }: Services): Unsubscribe {
  const resolvePurchase = () => void store.dispatch(resolveUnfinishedPurchase());
  const subscriptions = [
    observeState(store, selectIsSessionOpen, (isSessionOpen) => {
      if (isSessionOpen) purchases.disconnect();
      else resolvePurchase();
    }),
    purchases.subscribe(resolvePurchase),
    background.visibility.subscribe((visibility) => {
      if (visibility === 'foreground') resolvePurchase();
    }),
  ];

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function startEntitlement(store: StoreApi, services: Services): Unsubscribe {
  const { storage } = services;
  store.dispatch(
    entitlementLoaded({
      trial: trialRecord.load(storage),
      unlocked: purchaseRecord.load(storage) !== null,
      unfinishedPurchase: unfinishedPurchaseRecord.load(storage),
    }),
  );
  const stopTrialClock = startTrialClock(store, services);
  const stopPurchaseResolution = startPurchaseResolution(store, services);

  return () => {
    stopTrialClock();
    stopPurchaseResolution();
  };
}
