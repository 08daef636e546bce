import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, onlineManager, QueryClient } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { disableNetwork } from 'firebase/firestore';

import { App } from '../../../app/src/App';
import { createFirebaseServices } from '../../../app/src/config/firebase';
import { deviceFiles } from '../../../app/src/platform/deviceFiles';
import { createLocalMediaStore } from '../../../dev/localMediaStore';
import { CLASS_RECORD, MEMBERSHIP, SAVED_SHEET, SHEET, USER } from './records';

function createRecordCache() {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(['stored', 'user'], USER);
  client.setQueryData(['stored', 'memberships'], [MEMBERSHIP]);
  client.setQueryData(['stored', 'class', 'band', 'record'], CLASS_RECORD);
  return { buster: '1', timestamp: 1, clientState: dehydrate(client) };
}

/** What a phone holds after an online visit, in device format 1. Every later release must open it. */
function listStoredValues() {
  return {
    'firebase:authUser:key:[DEFAULT]': {
      uid: USER.id,
      email: 'student@school.example',
      emailVerified: true,
      isAnonymous: false,
      stsTokenManager: { refreshToken: 'refresh', accessToken: 'expired', expirationTime: 1 },
    },
    'tactus/student/records': createRecordCache(),
    'tactus/student/sheets/flute': { formatVersion: 1, value: SAVED_SHEET },
    'tactus/student/practice/flute': {
      formatVersion: 1,
      value: { partId: 'flute', tempoBpm: 120, lastMeasure: 1 },
    },
  };
}

/** Starts the whole app, with the real Firebase SDK, on a phone that has no network. Returns its services. */
export async function startOfflineApp() {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  onlineManager.setOnline(false);
  await deviceFiles.removeAll();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(listStoredValues()).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const pdf = new File(Paths.cache, 'flute.pdf');
  pdf.write('%PDF');
  const services = {
    ...createFirebaseServices({ projectId: 'demo-tactus', apiKey: 'key' }),
    mediaStore: createLocalMediaStore(),
  };
  await services.mediaStore.put(SHEET.storageKey, pdf);
  await disableNetwork(services.firestore);
  render(<App services={services} />);
  await screen.findByText('Your classes');
  return services;
}

export async function openSavedPart() {
  fireEvent.press(screen.getByRole('tab', { name: 'Practice' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Study, Flute/ }));
  fireEvent(await screen.findByTestId('paper'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await screen.findByLabelText('Page 1');
}
