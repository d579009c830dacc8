import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import type {SecureStorage} from '../../platform/storage';

/** Keeps the Firebase session in `secureStorage`. Only the SDK's React Native build supports this. */
export function createSecurePersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence(secureStorage);
}
