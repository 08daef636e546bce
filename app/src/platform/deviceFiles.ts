import { Platform } from 'react-native';

import { browserFiles } from './browserFiles';
import { nativeFiles } from './nativeFiles';

export const deviceFiles = Platform.OS === 'web' ? browserFiles : nativeFiles;
