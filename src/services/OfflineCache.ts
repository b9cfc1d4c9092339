import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes, utf8ToBytes, type Cipher } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import type { DeviceServices } from './platformServices';

const STORAGE_PREFIX = 'cache/';
/** Lists each entry's `loadedAt`, which changes more often than its data. */
const INDEX_KEY = 'index';
const KEY_SIZE_BYTES = 32;

export interface CacheEntry<Data = unknown> {
  data: Data;
  /** When the request for `data` was sent, in epoch milliseconds. */
  loadedAt: number;
}
export type CacheEntries = Record<string, CacheEntry>;

/** The entry's key is authenticated data, so a value cannot be moved to another key. */
function createCipher(encryptionKey: Uint8Array, key: string): Cipher {
  return managedNonce(xchacha20poly1305)(encryptionKey, utf8ToBytes(key));
}

/** Keeps entries in AsyncStorage, each encrypted under a key that only the Keychain holds. */
export class OfflineCache {
  private savedEntries: CacheEntries = {};
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: Pick<DeviceServices, 'storage' | 'credentialStore'>) {}

  /** Discards the whole cache when any entry is unreadable. */
  loadEntries(): Promise<CacheEntries> {
    return this.enqueue(async () => {
      try {
        this.savedEntries = await this.readEntries();
      } catch {
        await this.removeAll();
      }
      return this.savedEntries;
    });
  }

  /** Makes the storage match `entries`, and encrypts only the data that changed. */
  saveEntries(entries: CacheEntries): Promise<void> {
    return this.enqueue(async () => {
      if (Object.keys(entries).length === 0) return this.removeAll();
      const { storage } = this.services;
      const encryptionKey = (await this.readEncryptionKey()) ?? (await this.createEncryptionKey());
      const timestamps: Record<string, number> = {};
      for (const [key, { data, loadedAt }] of Object.entries(entries)) {
        timestamps[key] = loadedAt;
        if (data !== this.savedEntries[key]?.data) await this.writeValue(encryptionKey, key, data);
      }
      // Written last, so that an interruption cannot make data look newer than it is.
      await this.writeValue(encryptionKey, INDEX_KEY, timestamps);
      for (const key of Object.keys(this.savedEntries)) {
        if (!entries[key]) await storage.removeItem(STORAGE_PREFIX + key);
      }
      this.savedEntries = entries;
    });
  }

  // Operations run one at a time, so that a slow write cannot restore erased data.
  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private async writeValue(encryptionKey: Uint8Array, key: string, value: unknown): Promise<void> {
    const ciphertext = createCipher(encryptionKey, key).encrypt(utf8ToBytes(JSON.stringify(value)));
    const base64 = Buffer.from(ciphertext).toString('base64');
    await this.services.storage.setItem(STORAGE_PREFIX + key, base64);
  }

  private async readValue<Value>(encryptionKey: Uint8Array, key: string): Promise<Value> {
    const base64 = await this.services.storage.getItem(STORAGE_PREFIX + key);
    const plaintext = createCipher(encryptionKey, key).decrypt(Buffer.from(base64 ?? '', 'base64'));
    return JSON.parse(Buffer.from(plaintext).toString());
  }

  private async readEntries(): Promise<CacheEntries> {
    const encryptionKey = await this.readEncryptionKey();
    if (!encryptionKey) throw new Error('cacheKey is absent');
    const timestamps = await this.readValue<Record<string, number>>(encryptionKey, INDEX_KEY);
    const entries: CacheEntries = {};
    for (const [key, loadedAt] of Object.entries(timestamps)) {
      entries[key] = { data: await this.readValue(encryptionKey, key), loadedAt };
    }
    return entries;
  }

  private async readEncryptionKey(): Promise<Uint8Array | null> {
    const storedKey = await this.services.credentialStore.getItem('cacheKey');
    return storedKey === null ? null : Buffer.from(storedKey, 'base64');
  }

  private async createEncryptionKey(): Promise<Uint8Array> {
    const encryptionKey = Buffer.from(randomBytes(KEY_SIZE_BYTES));
    await this.services.credentialStore.setItem('cacheKey', encryptionKey.toString('base64'));
    return encryptionKey;
  }

  private async removeAll(): Promise<void> {
    this.savedEntries = {};
    const { storage, credentialStore } = this.services;
    await credentialStore.removeItem('cacheKey');
    const storageKeys = await storage.getAllKeys();
    await storage.removeMany(storageKeys.filter(key => key.startsWith(STORAGE_PREFIX)));
  }
}
