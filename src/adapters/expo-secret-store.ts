import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from '../ports/secret-store';

export const expoSecretStore: SecretStore = {
  getSecret: getItemAsync,
  setSecret: setItemAsync,
  deleteSecret: deleteItemAsync,
};
