import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from '../utils/app-error';
import { decodeStoredValue, encodeStoredValue } from './stored-format';

export interface StoredEntry<Value> {
  key: string;
  value: Value;
  characterCount: number;
}

/** Versioned JSON values in AsyncStorage, under one key prefix. */
export class ScopedStorage {
  private isDestroyed = false;

  constructor(private readonly scope: string) {}

  async readValue<Value>(key: string): Promise<Value | undefined> {
    const text = await AsyncStorage.getItem(this.scope + key);
    return text === null ? undefined : decodeStoredValue<Value>(text);
  }

  async readEntries<Value>(keyPrefix: string): Promise<StoredEntry<Value>[]> {
    const pairs = await AsyncStorage.multiGet(await this.findStorageKeys(keyPrefix));
    return pairs.flatMap(([storageKey, text]) =>
      text === null
        ? []
        : {
            key: storageKey.slice(this.scope.length),
            value: decodeStoredValue<Value>(text),
            characterCount: text.length,
          },
    );
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const storageKeys = await this.findStorageKeys(keyPrefix);
    return storageKeys.map((storageKey) => storageKey.slice(this.scope.length));
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    if (this.isDestroyed) {
      throw new AppError({
        code: 'storage_failed',
        message: `Cannot write key ${key}: the storage is destroyed`,
      });
    }
    try {
      await AsyncStorage.setItem(this.scope + key, encodeStoredValue(value));
    } catch (error) {
      throw new AppError({
        code: 'storage_failed',
        message: `Cannot write key ${key}: ${String(error)}`,
      });
    }
  }

  removeValue(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.scope + key);
  }

  async removeEntries(keyPrefix: string): Promise<void> {
    const storageKeys = await this.findStorageKeys(keyPrefix);
    if (storageKeys.length > 0) {
      await AsyncStorage.multiRemove(storageKeys);
    }
  }

  /** Removes every entry and refuses later writes, which work in progress could still make. */
  destroy(): Promise<void> {
    this.isDestroyed = true;
    return this.removeEntries('');
  }

  private async findStorageKeys(keyPrefix: string): Promise<string[]> {
    const storageKeys = await AsyncStorage.getAllKeys();
    return storageKeys.filter((storageKey) => storageKey.startsWith(this.scope + keyPrefix));
  }
}

/** Settings of the phone itself, which outlast a sign-out. */
export const deviceStorage = new ScopedStorage('device/');
