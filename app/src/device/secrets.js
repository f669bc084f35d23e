import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';

// Background tasks must be able to read the token while an iPhone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secrets = {
  // A token that the keystore can no longer decrypt is as good as none.
  readToken: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  saveToken: token => SecureStore.setItemAsync(KEY, token, OPTIONS),
  forgetToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
