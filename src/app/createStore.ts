import { configureStore } from '@reduxjs/toolkit';

import { rootReducer } from '../features/rootReducer';
import { createSessionControllers } from '../features/session/controllers';
import type { ThunkContext } from '../features/store';
import type { Services } from '../services/services';

export function createStore(services: Services) {
  const extraArgument: ThunkContext = {
    services,
    controllers: createSessionControllers(),
    subscribe: (listener) => store.subscribe(listener),
  };
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    // Both checks walk the whole state on each action, and the sound level changes five times a second.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
