import type { Clock } from '../../services/clock';
import type { PurchaseResult, PurchaseService } from '../../services/purchases';
import { selectIsSessionOpen } from '../session/selectors';
import type { AppThunk } from '../store';
import { purchaseRecord, unfinishedPurchaseRecord } from './entitlementRecords';
import {
  priceChanged,
  selectIsPurchasePending,
  selectPrice,
  selectStoreOperation,
  selectUnfinishedPurchase,
  type StoreOperation,
  storeOperationFinished,
  storeOperationStarted,
  type StoreOutcome,
  type UnfinishedPurchase,
  unfinishedPurchaseChanged,
  unlockGranted,
} from './entitlementSlice';
import { DAY_MS } from './trial';

/** Timeout of a store call that shows no prompt. */
export const STORE_TIMEOUT_MS = 15_000;
/** Timeout of a store call that waits for the user, such as the payment sheet. */
export const STORE_PROMPT_TIMEOUT_MS = 300_000;
/** The App Store reports no declined Ask to Buy request. Such a request expires after 24 h. */
export const UNFINISHED_PURCHASE_LIFETIME_MS = 2 * DAY_MS;

function waitForResult<Result>(clock: Clock, request: Promise<Result>, timeoutMs: number) {
  return new Promise<Result | null>((resolve) => {
    const cancelTimeout = clock.setTimeout(() => resolve(null), timeoutMs);
    void request.then(resolve, () => resolve(null)).finally(cancelTimeout);
  });
}

/** The only path to the store. Resolves with null on failure, on timeout and during a session. */
function callStore<Result>(
  sendRequest: (purchases: PurchaseService) => Promise<Result>,
  timeoutMs = STORE_TIMEOUT_MS,
): AppThunk<Promise<Result | null>> {
  return async (_dispatch, getState, { services }) =>
    selectIsSessionOpen(getState())
      ? null
      : waitForResult(services.clock, sendRequest(services.purchases), timeoutMs);
}

/** If the write fails, a purchase that completes while the app is closed needs Restore. */
function setUnfinishedPurchase(purchase: UnfinishedPurchase | null): AppThunk {
  return (dispatch, _getState, { services: { storage } }) => {
    if (purchase === null) unfinishedPurchaseRecord.remove(storage);
    else unfinishedPurchaseRecord.save(storage, purchase);
    dispatch(unfinishedPurchaseChanged(purchase));
  };
}

function markPurchaseUnfinished(isPending: boolean): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(setUnfinishedPurchase({ requestedAtMs: services.clock.getWallTimeMs(), isPending }));
}

/** Stores the unlock before confirming it to the store. A step that fails is retried later. */
function completePurchase(purchaseToken: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(markPurchaseUnfinished(false));
    const isSaved = purchaseRecord.save(services.storage, { unlocked: true, purchaseToken });
    dispatch(unlockGranted());

    const isFinished = await dispatch(callStore((purchases) => purchases.finishPurchase().then(() => true)));
    if (isSaved && isFinished) dispatch(setUnfinishedPurchase(null));
  };
}

/** Runs one operation at a time, so a double tap sends one request. */
function runStoreOperation(
  operation: StoreOperation,
  requestResult: AppThunk<Promise<PurchaseResult | null>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectStoreOperation(getState()) !== null) return;
    dispatch(storeOperationStarted(operation));

    const result = await dispatch(requestResult);
    if (result?.status === 'purchased') void dispatch(completePurchase(result.token));
    if (result?.status === 'pending') dispatch(markPurchaseUnfinished(true));
    dispatch(storeOperationFinished(getOutcome(operation, result)));
  };
}

function getOutcome(operation: StoreOperation, result: PurchaseResult | null): StoreOutcome {
  if (result === null) return 'unavailable';
  return result.status === 'purchased' && operation === 'restore' ? 'restored' : result.status;
}

/** Resolves with whether the store answered. A price that was loaded earlier stays on screen. */
export function loadPrice(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const hasPrice = () => selectPrice(getState()).status === 'loaded';
    if (!hasPrice()) dispatch(priceChanged({ status: 'loading' }));

    const text = await dispatch(callStore((purchases) => purchases.getPrice()));
    if (text !== null) dispatch(priceChanged({ status: 'loaded', text }));
    else if (!hasPrice()) dispatch(priceChanged({ status: 'unavailable' }));
    return text !== null;
  };
}

export function buyUnlock(): AppThunk<Promise<void>> {
  return runStoreOperation('buy', async (dispatch, getState) => {
    // The payment sheet needs a long timeout, so a short request detects a slow store first.
    if (!(await dispatch(loadPrice()))) return null;

    const previousPurchase = selectUnfinishedPurchase(getState());
    dispatch(markPurchaseUnfinished(selectIsPurchasePending(getState())));
    const result = await dispatch(callStore((purchases) => purchases.buy(), STORE_PROMPT_TIMEOUT_MS));
    if (result?.status === 'cancelled') dispatch(setUnfinishedPurchase(previousPurchase));
    return result;
  });
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return runStoreOperation('restore', async (dispatch) => {
    const ownership = await dispatch(callStore((purchases) => purchases.getOwnership()));
    if (ownership?.status !== 'notOwned') return ownership;
    return dispatch(callStore((purchases) => purchases.restore(), STORE_PROMPT_TIMEOUT_MS));
  });
}

/** Asks the store about a purchase that was pending or interrupted. Without one it sends nothing. */
export function resolveUnfinishedPurchase(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const purchase = selectUnfinishedPurchase(getState());
    if (purchase === null || selectStoreOperation(getState()) !== null) return;

    const ownership = await dispatch(callStore((purchases) => purchases.getOwnership()));
    // Another operation has changed the purchase meanwhile, and its result is newer.
    if (selectUnfinishedPurchase(getState()) !== purchase) return;

    const ageMs = Math.abs(services.clock.getWallTimeMs() - purchase.requestedAtMs);
    if (ownership?.status === 'purchased') {
      await dispatch(completePurchase(ownership.token));
    } else if (ownership?.status === 'pending') {
      dispatch(markPurchaseUnfinished(true));
    } else if (ownership?.status === 'notOwned' && ageMs >= UNFINISHED_PURCHASE_LIFETIME_MS) {
      dispatch(setUnfinishedPurchase(null));
    }
  };
}
