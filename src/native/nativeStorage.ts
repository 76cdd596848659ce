import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from '../services/StorageService';

export const nativeStorage: StorageService = AsyncStorage;
