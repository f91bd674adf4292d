import {join, resolve} from 'node:path';

export const ROOT = resolve(__dirname, '../..');
export const INSTALLED_LIBRARY = join(ROOT, 'node_modules/react-native-audio-api');
