import { createStore } from '../../app/createStore';
import { createTestNetwork } from '../../../test/support/devices';
import type { RootState } from '../rootReducer';
import { faultsSilenced } from './alertsSlice';
import { runPerOccurrence } from './occurrences';

function selectItems({ alerts }: RootState) {
  return alerts.silencedFaultIds.map((id) => ({ id }));
}

/** `onChange` runs when an occurrence starts or ends, and may replace the list. */
function trackOccurrences(onChange: (change: string, setIds: (ids: string[]) => void) => void) {
  const store = createStore(createTestNetwork().addDevice().services);
  const setIds = (ids: string[]) => void store.dispatch(faultsSilenced(ids));
  const changes: string[] = [];

  function recordChange(change: string) {
    changes.push(change);
    onChange(change, setIds);
  }

  runPerOccurrence(store, selectItems, ({ id }, scope) => {
    scope.add(() => recordChange(`end ${id}`));
    recordChange(`start ${id}`);
  });
  return { changes, setIds };
}

test('keeps an occurrence that begins while another one is being disposed', () => {
  const { changes, setIds } = trackOccurrences((change, replaceIds) => {
    if (change === 'end a') replaceIds(['b']);
  });
  setIds(['a']);

  setIds([]);

  expect(changes).toEqual(['start a', 'end a', 'start b']);
});

test('does not start an occurrence that the start of another one has removed', () => {
  const { changes, setIds } = trackOccurrences((change, replaceIds) => {
    if (change === 'start a') replaceIds(['a']);
  });

  setIds(['a', 'b']);

  expect(changes).toEqual(['start a']);
});
