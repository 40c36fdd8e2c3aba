import type { KeyValueStore } from '@/services/device/preferences';

const PREFIX = 'stand-in secure store: ';

export const secrets: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(PREFIX + key),
};
