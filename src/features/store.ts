import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../services/observable';
import type { Services } from '../services/services';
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

/** Calls `listener` with the selected value now, and again whenever its identity changes. */
export function observeState<Value>(
  store: StoreApi,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (Object.is(value, previousValue)) return;
    previousValue = value;
    listener(value);
  });
  listener(previousValue);
  return unsubscribe;
}
