import { messageOf } from '../model/errors';
import type { KeyValueStore } from './ports';

const FORMAT_VERSION = 1;

/** The stored text is left as it is. */
export class UnreadableRecordError extends Error {
  override name = 'UnreadableRecordError';
  readonly key: string;
  readonly problem: 'damaged' | 'newer';

  constructor(key: string, problem: 'damaged' | 'newer', cause: unknown) {
    super(`The stored ${key} cannot be read: ${messageOf(cause)}`, { cause });
    this.key = key;
    this.problem = problem;
  }
}

export interface StoredRecord<Value> {
  key: string;
  /** The defaults if nothing is stored. Throws an `UnreadableRecordError`. */
  load(store: KeyValueStore): Value;
  /** For what can be derived again, and so is not worth an error. */
  loadOrReset(store: KeyValueStore): Value;
  save(store: KeyValueStore, value: Value): void;
}

/** One versioned JSON value. `parse` validates it, and fills in the defaults. */
export function storedRecord<Value extends { version: typeof FORMAT_VERSION }>(
  key: string,
  parse: (value: unknown) => Value,
): StoredRecord<Value> {
  const defaults = () => parse({ version: FORMAT_VERSION });

  function load(store: KeyValueStore): Value {
    const text = store.getString(key);
    if (text === undefined) return defaults();
    let isNewer = false;
    try {
      const value = JSON.parse(text);
      isNewer = value.version > FORMAT_VERSION;
      return parse(value);
    } catch (error) {
      throw new UnreadableRecordError(key, isNewer ? 'newer' : 'damaged', error);
    }
  }

  function loadOrReset(store: KeyValueStore): Value {
    try {
      return load(store);
    } catch {
      return defaults();
    }
  }

  return { key, load, loadOrReset, save: (store, value) => store.set(key, JSON.stringify(value)) };
}

/** Lets the app start afresh, at the user's request, while the unreadable text stays on the phone. */
export function setAside(store: KeyValueStore, { key }: UnreadableRecordError): void {
  store.set(`${key}.unreadable`, store.getString(key) ?? '');
  store.remove(key);
}
