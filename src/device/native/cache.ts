import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceCache } from '../DeviceStorage';

// AsyncStorage.multiGet deduplicates keys in quadratic time, and a full read cache has thousands.
const READ_BATCH_SIZE = 500;

export const cache: DeviceCache = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async multiGet(keys) {
    const pairs = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      pairs.push(...(await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))));
    }
    return pairs;
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  // The library throws on an empty list.
  async multiSet(pairs) {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
};
