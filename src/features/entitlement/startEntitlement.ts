import { subscribeToForeground } from '../../services/background';
import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import { type CleanupScope, createCleanupScope } from '../cleanupScope';
import { selectIsSessionOpen } from '../session/selectors';
import { observeState, type StoreApi } from '../store';
import { createWatchdog } from '../watchdog';
import { purchaseRecord, trialRecord, unfinishedPurchaseRecord } from './entitlementRecords';
import { entitlementLoaded, selectIsUnlocked, selectTrial } from './entitlementSlice';
import { resolveUnfinishedPurchase } from './purchaseCommands';
import { DAY_MS, getRemainingTrialMs, type Trial } from './trial';
import { refreshTrial } from './trialCommands';

/** Stores the trial, and refreshes it when the day count changes and when the app's visibility does. */
function startTrialClock(
  store: StoreApi,
  { background, clock, storage }: Services,
  scope: CleanupScope,
): void {
  const dispatchRefresh = () => store.dispatch(refreshTrial());
  const refreshTimer = createWatchdog(clock, dispatchRefresh);

  function handleTrialChange(trial: Trial | null): void {
    refreshTimer.stop();
    if (trial === null) return;
    // After a failed write the trial continues in memory, and the next refresh writes again.
    trialRecord.save(storage, trial);

    const remainingMs = getRemainingTrialMs(trial);
    if (remainingMs === 0 || selectIsUnlocked(store.getState())) return;
    refreshTimer.restart(Math.ceil(remainingMs % DAY_MS) || DAY_MS);
  }

  dispatchRefresh();
  scope.add(refreshTimer.stop);
  scope.add(observeState(store, selectTrial, handleTrialChange));
  scope.add(background.visibility.subscribe(dispatchRefresh));
}

/** Closes the store connection for each session, and resolves an unfinished purchase outside sessions. */
function startPurchaseResolution(
  store: StoreApi,
  { background, purchases }: Services,
  scope: CleanupScope,
): void {
  const resolvePurchase = () => void store.dispatch(resolveUnfinishedPurchase());

  scope.add(
    observeState(store, selectIsSessionOpen, (isSessionOpen) => {
      if (isSessionOpen) purchases.disconnect();
      else resolvePurchase();
    }),
  );
  scope.add(purchases.subscribe(resolvePurchase));
  scope.add(subscribeToForeground(background.visibility, resolvePurchase));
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

  const scope = createCleanupScope();
  startTrialClock(store, services, scope);
  startPurchaseResolution(store, services, scope);
  return scope.dispose;
}
