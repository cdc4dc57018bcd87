import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

const TOKEN_KEY = 'sessionToken';
// The iOS keychain survives a reinstall and AsyncStorage does not, so this key marks a token of this installation.
const INSTALLATION_KEY = 'hasStoredSessionToken';

export const nativeTokenStorage: TokenStorage = {
  async getToken() {
    if (await AsyncStorage.getItem(INSTALLATION_KEY)) return SecureStore.getItemAsync(TOKEN_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    return null;
  },

  async setToken(token) {
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    await SecureStore.setItemAsync(TOKEN_KEY, token);
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
