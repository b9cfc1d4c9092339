import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes, type Cipher } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import type { DeviceServices } from './platformServices';

const STORAGE_PREFIX = 'cache/';
const KEY_SIZE_BYTES = 32;

export interface CacheEntry<Data = unknown> {
  data: Data;
  /** When the request for `data` was sent, in epoch milliseconds. */
  loadedAt: number;
}
export type CacheEntries = Record<string, CacheEntry>;

/** The storage key is authenticated data, so a value cannot be moved to another key. */
function createCipher(encryptionKey: Uint8Array, storageKey: string): Cipher {
  return managedNonce(xchacha20poly1305)(encryptionKey, Buffer.from(storageKey));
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
        this.savedEntries = await this.decryptEntries();
      } catch {
        await this.removeAll();
      }
      return this.savedEntries;
    });
  }

  /** Makes the storage match `entries`, and encrypts only those that changed. */
  saveEntries(entries: CacheEntries): Promise<void> {
    return this.enqueue(async () => {
      if (Object.keys(entries).length === 0) return this.removeAll();
      const { storage } = this.services;
      const encryptionKey = await this.getEncryptionKey();
      for (const [key, entry] of Object.entries(entries)) {
        if (entry === this.savedEntries[key]) continue;
        const storageKey = STORAGE_PREFIX + key;
        const plaintext = Buffer.from(JSON.stringify(entry));
        const ciphertext = createCipher(encryptionKey, storageKey).encrypt(plaintext);
        await storage.setItem(storageKey, Buffer.from(ciphertext).toString('base64'));
      }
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

  private async listStorageKeys(): Promise<string[]> {
    const storageKeys = await this.services.storage.getAllKeys();
    return storageKeys.filter(storageKey => storageKey.startsWith(STORAGE_PREFIX));
  }

  private async decryptEntries(): Promise<CacheEntries> {
    const entries: CacheEntries = {};
    const storageKeys = await this.listStorageKeys();
    if (storageKeys.length === 0) return entries;
    const encryptionKey = await this.getEncryptionKey();
    const values = await this.services.storage.getMany(storageKeys);
    for (const storageKey of storageKeys) {
      const ciphertext = Buffer.from(values[storageKey] ?? '', 'base64');
      const plaintext = Buffer.from(createCipher(encryptionKey, storageKey).decrypt(ciphertext));
      entries[storageKey.slice(STORAGE_PREFIX.length)] = JSON.parse(plaintext.toString());
    }
    return entries;
  }

  private async getEncryptionKey(): Promise<Uint8Array> {
    const { credentialStore } = this.services;
    const storedKey = await credentialStore.getItem('cacheKey');
    if (storedKey !== null) return Buffer.from(storedKey, 'base64');
    const encryptionKey = randomBytes(KEY_SIZE_BYTES);
    await credentialStore.setItem('cacheKey', Buffer.from(encryptionKey).toString('base64'));
    return encryptionKey;
  }

  private async removeAll(): Promise<void> {
    this.savedEntries = {};
    await this.services.credentialStore.removeItem('cacheKey');
    await this.services.storage.removeMany(await this.listStorageKeys());
  }
}
