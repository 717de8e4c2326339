import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

type StorageOptions = Pick<PersistOptions<unknown>, 'migrate' | 'name' | 'storage' | 'version'>;

/**
 * Options for Zustand's `persist`. A state of another version is dropped, like an unreadable one,
 * so a store that increments a released `version` must override `migrate`.
 */
export function createStorageOptions(options: { name: string; version: number }): StorageOptions {
  return {
    name: `vialo.${options.name}`,
    version: options.version,
    storage: createJSONStorage(() => AsyncStorage),
    migrate: () => undefined,
  };
}
