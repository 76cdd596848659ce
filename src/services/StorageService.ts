/** Persistent key-value storage. It is not encrypted, so it never receives a token or password. */
export interface StorageService {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  removeItem: (key: string) => Promise<void>;
  setItem: (key: string, value: string) => Promise<void>;
}
