import { getGenericPassword } from 'react-native-keychain';
import { keychainSecrets } from './keychainSecrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
}));

test('a secret whose Keystore key is lost counts as missing', async () => {
  getGenericPassword.mockRejectedValue(
    new Error('Decryption failed: Authentication tag verification failed.'),
  );

  expect(await keychainSecrets.get('tokens')).toBeNull();
});

test('a keystore that is only locked does not make a secret count as missing', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keychainSecrets.get('tokens')).rejects.toThrow('not allowed');
});
