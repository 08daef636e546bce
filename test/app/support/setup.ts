// Replaces the native modules that jest-expo has no double for.
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => jest.requireActual('./webView'));
jest.mock('../../../app/src/platform/PageImage', () => jest.requireActual('./pageImage'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ createURL: (path) => `tactus://${path.replace(/^\//, '')}` }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      async downloadAsync() {
        const { File, Paths } = jest.requireActual('expo-file-system');
        const file = new File(Paths.cache, 'viewer-asset.html');
        file.write('<!doctype html>');
        return { localUri: file.uri };
      },
    }),
  },
}));

configure({ asyncUtilTimeout: 30_000 });
