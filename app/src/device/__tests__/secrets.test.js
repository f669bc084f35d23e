import * as SecureStore from 'expo-secure-store';
import { secrets } from '../secrets';

test('the token is saved so that a locked iPhone can read it', async () => {
  await secrets.saveToken('abc');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    'abc',
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('a token counts as none when it cannot be decrypted', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(
    new Error('Could not decrypt'),
  );

  expect(await secrets.readToken()).toBeNull();
});
