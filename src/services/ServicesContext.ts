import { createContext, useContext, useSyncExternalStore } from 'react';

import type { ObservableValue } from './observable';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
