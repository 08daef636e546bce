import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence, type Persistence } from 'firebase/auth';
import { Platform } from 'react-native';

declare module 'firebase/auth' {
  // The SDK's React Native build exports this function, but its published types omit it.
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function getAuthPersistence(): Persistence {
  return Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
}
