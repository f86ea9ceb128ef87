import * as v from 'valibot';

import type { StorageService } from '../../services/storage';

interface RecordDefinition<Value> {
  /** The storage entry that holds this record and nothing else. */
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

/** No method throws. */
interface StoredRecord<Value> {
  /** Null when the record is missing, unreadable, invalid or of another version. Never writes. */
  load(storage: StorageService): Value | null;
  /** False when `value` is invalid or the write fails. The previous record then remains. */
  save(storage: StorageService, value: Value): boolean;
  remove(storage: StorageService): boolean;
}

function getResultOrFallback<Result>(operation: () => Result, fallback: Result): Result {
  try {
    return operation();
  } catch {
    return fallback;
  }
}

/** Defines a record that is stored as the JSON text `{ "version": ..., "value": ... }`. */
export function defineRecord<Value>({ name, version, schema }: RecordDefinition<Value>): StoredRecord<Value> {
  const envelopeSchema = v.object({ version: v.literal(version), value: schema });

  return {
    load: (storage) =>
      getResultOrFallback(() => {
        const text = storage.readText(name);
        return text === null ? null : (v.parse(envelopeSchema, JSON.parse(text)).value as Value);
      }, null),
    save: (storage, value) =>
      getResultOrFallback(() => {
        storage.writeText(name, JSON.stringify(v.parse(envelopeSchema, { version, value })));
        return true;
      }, false),
    remove: (storage) =>
      getResultOrFallback(() => {
        storage.remove(name);
        return true;
      }, false),
  };
}
