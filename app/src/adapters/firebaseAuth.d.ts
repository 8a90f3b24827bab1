import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Only the React Native build exports this function, and the package ships the browser's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
