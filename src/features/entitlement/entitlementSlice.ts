import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { advanceTrial, createTrial, DAY_MS, getRemainingTrialMs, type Trial } from './trial';

/** A purchase that was requested and is not yet both stored and confirmed to the store. */
export interface UnfinishedPurchase {
  requestedAtMs: number;
  /** True once the store has reported that it waits for approval or payment. */
  isPending: boolean;
}

type Price = { status: 'loading' } | { status: 'loaded'; text: string } | { status: 'unavailable' };

export type StoreOperation = 'buy' | 'restore';

export type StoreOutcome = 'purchased' | 'restored' | 'pending' | 'cancelled' | 'notOwned' | 'unavailable';

interface ClockReading {
  wallTimeMs: number;
  monotonicMs: number;
}

interface EntitlementState {
  trial: Trial | null;
  /** The monotonic time at which `trial` was computed, or null if an earlier process computed it. */
  trialMonotonicMs: number | null;
  /** The purchase token stays in storage and out of this state. */
  unlocked: boolean;
  unfinishedPurchase: UnfinishedPurchase | null;
  price: Price;
  operation: StoreOperation | null;
  outcome: StoreOutcome | null;
}

type StoredEntitlement = Pick<EntitlementState, 'trial' | 'unlocked' | 'unfinishedPurchase'>;

const initialState: EntitlementState = {
  trial: null,
  trialMonotonicMs: null,
  unlocked: false,
  unfinishedPurchase: null,
  price: { status: 'loading' },
  operation: null,
  outcome: null,
};

function getTrialDaysLeft({ trial }: EntitlementState): number {
  return trial === null ? 0 : Math.ceil(getRemainingTrialMs(trial) / DAY_MS);
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementLoaded(state, { payload }: PayloadAction<StoredEntitlement>) {
      Object.assign(state, payload);
    },
    trialStarted(state, { payload }: PayloadAction<ClockReading>) {
      if (state.trial !== null) return;
      state.trial = createTrial(payload.wallTimeMs);
      state.trialMonotonicMs = payload.monotonicMs;
    },
    trialClockRead(state, { payload }: PayloadAction<ClockReading>) {
      if (state.trial === null || state.unlocked || getTrialDaysLeft(state) === 0) return;
      const elapsedMs = state.trialMonotonicMs === null ? null : payload.monotonicMs - state.trialMonotonicMs;
      state.trial = advanceTrial(state.trial, payload.wallTimeMs, elapsedMs);
      state.trialMonotonicMs = payload.monotonicMs;
    },
    unlockGranted(state) {
      state.unlocked = true;
    },
    unfinishedPurchaseChanged(state, { payload }: PayloadAction<UnfinishedPurchase | null>) {
      state.unfinishedPurchase = payload;
    },
    priceChanged(state, { payload }: PayloadAction<Price>) {
      state.price = payload;
    },
    storeOperationStarted(state, { payload }: PayloadAction<StoreOperation>) {
      state.operation = payload;
      state.outcome = null;
    },
    storeOperationFinished(state, { payload }: PayloadAction<StoreOutcome>) {
      state.operation = null;
      state.outcome = payload;
    },
    storeOutcomeDismissed(state) {
      state.outcome = null;
    },
  },
  selectors: {
    selectIsUnlocked: (state) => state.unlocked,
    selectTrial: (state) => state.trial,
    /** Whole days, rounded up. 0 before the trial starts and after it ends. */
    selectTrialDaysLeft: getTrialDaysLeft,
    selectCanMonitor: (state) => state.unlocked || getTrialDaysLeft(state) > 0,
    selectIsFirstLaunch: (state) => state.trial === null && !state.unlocked,
    selectUnfinishedPurchase: (state) => state.unfinishedPurchase,
    selectIsPurchasePending: (state) => !state.unlocked && state.unfinishedPurchase?.isPending === true,
    selectPrice: (state) => state.price,
    selectStoreOperation: (state) => state.operation,
    selectStoreOutcome: (state) => state.outcome,
  },
});

export const {
  entitlementLoaded,
  trialStarted,
  trialClockRead,
  unlockGranted,
  unfinishedPurchaseChanged,
  priceChanged,
  storeOperationStarted,
  storeOperationFinished,
  storeOutcomeDismissed,
} = entitlementSlice.actions;

export const {
  selectIsUnlocked,
  selectTrial,
  selectTrialDaysLeft,
  selectCanMonitor,
  selectIsFirstLaunch,
  selectUnfinishedPurchase,
  selectIsPurchasePending,
  selectPrice,
  selectStoreOperation,
  selectStoreOutcome,
} = entitlementSlice.selectors;
