import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {audioPlugin} from './audioPlugin.mts';

const path = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain];

export default defineConfig(({command}) => ({
  root: path('.'),
  base: './',
  publicDir: path('../assets'),
  plugins: [audioPlugin(path('..'))],
  define: {__DEV__: JSON.stringify(command === 'serve'), global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  // The audio library's browser half imports names that only its phone half has.
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, shimMissingExports: true}},
  build: {
    outDir: path('../dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      shimMissingExports: true,
      onLog(level, log, print) {
        if (log.code === 'SHIMMED_EXPORT' && !log.message.includes('react-native-audio-api')) {
          throw new Error(log.message);
        }
        if (log.code !== 'SHIMMED_EXPORT' && log.code !== 'MODULE_LEVEL_DIRECTIVE') {
          print(level, log);
        }
      },
    },
  },
}));
