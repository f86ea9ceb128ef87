import fc from 'fast-check';
import * as v from 'valibot';

import { createMemoryStorage } from '../../../dev/fakes/storage';
import { defineRecord } from './storedRecord';

const record = defineRecord({ name: 'counter', version: 1, schema: v.object({ count: v.number() }) });

function throwFileSystemError(): never {
  throw new Error('the file system failed');
}

test('loads the saved value', () => {
  const storage = createMemoryStorage();

  expect(record.save(storage, { count: 3 })).toBe(true);
  expect(record.load(storage)).toEqual({ count: 3 });
});

test('loads null after a removal', () => {
  const storage = createMemoryStorage();
  record.save(storage, { count: 3 });

  expect(record.remove(storage)).toBe(true);
  expect(record.load(storage)).toBeNull();
});

test('loads null from any other text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(record.load(createMemoryStorage({ counter: text }))).toBeNull();
    }),
    { seed: 1 },
  );
});

test('keeps the previous value instead of saving one that could not be loaded', () => {
  const storage = createMemoryStorage();
  record.save(storage, { count: 3 });

  expect(record.save(storage, { count: NaN })).toBe(false);
  expect(record.load(storage)).toEqual({ count: 3 });
});

test('reports a failing file system without throwing', () => {
  const storage = {
    readText: throwFileSystemError,
    writeText: throwFileSystemError,
    remove: throwFileSystemError,
  };

  expect([record.load(storage), record.save(storage, { count: 3 }), record.remove(storage)]).toEqual([
    null,
    false,
    false,
  ]);
});
