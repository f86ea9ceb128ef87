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

  function updateOccurrences(items: Item[]): void {
    for (const [id, scope] of scopesById) {
      if (items.some((item) => item.id === id)) continue;
      scopesById.delete(id);
      scope.dispose();
    }
    for (const item of items) {
      if (scopesById.has(item.id)) continue;
      const scope = createCleanupScope();
      scopesById.set(item.id, scope);
      start(item, scope);
    }
  }

  const unsubscribe = observeState(store, selectItems, updateOccurrences);
  return () => {
    unsubscribe();
    updateOccurrences([]);
  };
}
