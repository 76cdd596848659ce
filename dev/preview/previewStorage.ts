import type { StorageService } from '../../src/services/StorageService';

export const previewStorage: StorageService = {
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  removeItem: (key) => {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
  setItem: (key, value) => {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
};
