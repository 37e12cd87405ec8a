import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Text by key, with `getMany` and an all-or-nothing `setMany`. In a browser it is IndexedDB. */
export const settingsStorage = createAsyncStorage('evfuel-settings-v1');
