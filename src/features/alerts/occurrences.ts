import type { Unsubscribe } from '../../services/observable';
import { createCleanupScope, type CleanupScope } from '../cleanupScope';
import type { RootState } from '../rootReducer';
import { observeState, type StoreApi } from '../store';

/** Calls `start` when an `id` enters the selected list, and disposes its scope when that `id` leaves. */
export function runPerOccurrence<Item extends { id: string }>(
  store: StoreApi,
  selectItems: (state: RootState) => Item[],
  start: (item: Item, scope: CleanupScope) => void,
): Unsubscribe {
  const scopesById = new Map<string, CleanupScope>();

  /** Reads the store each time, because `start` and a scope's cleanups may dispatch. */
  function isListed(id: string): boolean {
    return selectItems(store.getState()).some((item) => item.id === id);
  }

  function updateOccurrences(items: Item[]): void {
    for (const [id, scope] of scopesById) {
      if (isListed(id)) continue;
      scopesById.delete(id);
      scope.dispose();
    }
    for (const item of items) {
      if (scopesById.has(item.id) || !isListed(item.id)) continue;
      const scope = createCleanupScope();
      scopesById.set(item.id, scope);
      start(item, scope);
    }
  }

  const unsubscribe = observeState(store, selectItems, updateOccurrences);
  return () => {
    unsubscribe();
    for (const scope of scopesById.values()) scope.dispose();
  };
}
