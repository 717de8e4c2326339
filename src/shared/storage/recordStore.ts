import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { limitAsync, partition } from 'es-toolkit';
import type { ZodType } from 'zod';
import { create } from 'zustand';

interface RecordState<Value> {
  isLoaded: boolean;
  records: Value[];
}

interface RecordStore<Value> {
  useRecords: () => RecordState<Value>;
  getRecords: () => Value[];
  loadRecords: () => Promise<void>;
  /** Inserts or replaces by `id`. The record becomes visible only after it has been written. */
  saveRecord: (record: Value) => Promise<void>;
  removeRecords: (predicate: (record: Value) => boolean) => Promise<void>;
}

async function readRecords<Value>(keyPrefix: string, schema: ZodType<Value>): Promise<Value[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => {
    try {
      return [schema.parse(JSON.parse(text ?? ''))];
    } catch {
      // The parser's own message would quote the entry.
      captureException(new Error(`Skipped an unreadable record with keyPrefix="${keyPrefix}"`));
      return [];
    }
  });
}

/**
 * Stores data that the server cannot provide again. Unlike the query cache and Zustand's `persist`,
 * it reports a failed write and keeps one entry per record, so an unreadable entry affects no other.
 * `version` is part of the key: entries of another version are neither read nor deleted.
 */
export function createRecordStore<Value extends { id: string }>(options: {
  name: string;
  version: number;
  schema: ZodType<Value>;
}): RecordStore<Value> {
  const keyPrefix = `vialo.${options.name}.v${options.version}.`;
  const useRecords = create<RecordState<Value>>(() => ({ isLoaded: false, records: [] }));
  const runExclusively = limitAsync((task: () => Promise<void>) => task(), 1);

  function getRecords(): Value[] {
    return useRecords.getState().records;
  }

  async function loadRecords(): Promise<void> {
    try {
      useRecords.setState({ records: await readRecords(keyPrefix, options.schema) });
    } catch (error) {
      captureException(error);
    }
    useRecords.setState({ isLoaded: true });
  }

  async function saveRecord(record: Value): Promise<void> {
    await AsyncStorage.setItem(keyPrefix + record.id, JSON.stringify(record));
    useRecords.setState({
      records: [...getRecords().filter(({ id }) => id !== record.id), record],
    });
  }

  async function removeRecords(predicate: (record: Value) => boolean): Promise<void> {
    const [removedRecords, records] = partition(getRecords(), predicate);
    if (removedRecords.length === 0) return;
    await AsyncStorage.multiRemove(removedRecords.map(({ id }) => keyPrefix + id));
    useRecords.setState({ records });
  }

  return {
    useRecords,
    getRecords,
    loadRecords: () => runExclusively(loadRecords),
    saveRecord: (record) => runExclusively(() => saveRecord(record)),
    removeRecords: (predicate) => runExclusively(() => removeRecords(predicate)),
  };
}
