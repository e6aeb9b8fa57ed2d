import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'customer.';

/** AsyncStorage for the signed-in customer's data, which a sign-out erases. It holds no secret. */
export const customerStorage = {
  getItem: (key: string) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key: string, value: string) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key: string) => AsyncStorage.removeItem(KEY_PREFIX + key),
};

export async function clearCustomerStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
