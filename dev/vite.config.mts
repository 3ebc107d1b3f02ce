import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The `.web` extensions select the libraries' browser builds. The app has no such files.
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    // The scan does not follow `new Worker()`, and a dependency found later reloads the page.
    entries: ['index.html', '*.worker.ts'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  worker: { format: 'es' },
  server: { host: 'localhost' },
  preview: { host: 'localhost' },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    // One chunk, so that nothing is requested after start-up.
    chunkSizeWarningLimit: 4096,
    rolldownOptions: { moduleTypes },
  },
}));
