import { createHttpMediaStore } from '@tactus/media';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { StartupFailure } from './src/components/StartupFailure';
import { createFirebaseServices } from './src/config/firebase';
import { readSettings } from './src/config/settings';
import { callFunction } from './src/data/callables';
import { deviceFiles } from './src/platform/deviceFiles';

function createRootElement(): ReactElement {
  const { firebaseOptions, webAppUrl, missingNames } = readSettings();
  if (missingNames.length > 0) {
    return createElement(StartupFailure, {
      message: `This build of Tactus is missing settings: ${missingNames.join(', ')}.`,
    });
  }
  const firebase = createFirebaseServices(firebaseOptions);
  const mediaStore = createHttpMediaStore({
    signUrl: (request) => callFunction(firebase.functions, 'signUrl', request),
    files: deviceFiles,
  });
  return createElement(App, { services: { ...firebase, mediaStore, webAppUrl } });
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
