import { defineConfig } from 'vite';

// Libraries ship their browser builds as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.PREVIEW_SERVER_URL': JSON.stringify(
      process.env.PREVIEW_SERVER_URL ?? 'http://localhost:8000',
    ),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { port: 5173, strictPort: true },
  build: { outDir: '../../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 2000 },
}));
