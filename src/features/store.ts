import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../services/observable';
import type { Services } from '../services/services';
import { createCleanupScope, type CleanupScope } from './cleanupScope';
import { callIsolated } from './isolatedCall';
import type { RootState } from './rootReducer';
import type { SessionControllers } from './session/controllers';

/** The thunk extra argument. */
export interface ThunkContext {
  services: Services;
  controllers: SessionControllers;
  subscribe(listener: () => void): Unsubscribe;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

/** The part of the store that controllers and effects use. */
export interface StoreApi {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): Unsubscribe;
}

/** Calls `listener` whenever the identity of the selected value changes. Its errors reach no other listener. */
export function subscribeToState<Value>(
  store: StoreApi,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  let isSubscribed = true;
  const unsubscribe = store.subscribe(() => {
    // Redux still notifies a listener that was removed during the current dispatch.
    if (!isSubscribed) return;
    const value = selectValue(store.getState());
    if (Object.is(value, previousValue)) return;
    previousValue = value;
    callIsolated(() => listener(value));
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

/** Calls `listener` with the selected value now, and again whenever its identity changes. */
export function observeState<Value>(
  store: StoreApi,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  const unsubscribe = subscribeToState(store, selectValue, listener);
  callIsolated(() => listener(selectValue(store.getState())));
  return unsubscribe;
}

/** Calls `start` each time the condition becomes true, and disposes its scope when it becomes false. */
export function runWhile(
  store: StoreApi,
  selectCondition: (state: RootState) => boolean,
  start: (scope: CleanupScope) => void,
): Unsubscribe {
  let scope = createCleanupScope();
  const unsubscribe = observeState(store, selectCondition, (isMet) => {
    const previousScope = scope;
    const currentScope = (scope = createCleanupScope());
    previousScope.dispose();
    if (isMet) start(currentScope);
  });
  return () => {
    unsubscribe();
    scope.dispose();
  };
}
