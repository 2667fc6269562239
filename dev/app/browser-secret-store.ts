import type { SecretStore } from '../../src/ports/secret-store';

const KEY_PREFIX = 'secret:';

export const browserSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setSecret: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
