import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export const asyncSettingsStorage: KeyValueStorage = AsyncStorage;
