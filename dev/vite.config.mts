import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { LOOPBACK_ADDRESS } from './simulator/loopback';
import {
  PREVIEW_PORT,
  RELAY_PORT,
  SYNC_SERVER_PORTS,
} from './tooling/addresses';
import { pdfPlugin } from './tooling/pdfPlugin';
import { workletsPlugin } from './tooling/workletsPlugin';

// The `.web.*` extensions select the libraries' own web builds.
const EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const extensions = [...EXTENSIONS.map((name) => `.web${name}`), ...EXTENSIONS];
const moduleTypes = { '.js': 'jsx' } as const;

const proxy = Object.fromEntries(
  SYNC_SERVER_PORTS.map((port, index) => [
    `/api/${index}/`,
    {
      target: `http://${LOOPBACK_ADDRESS}:${port}`,
      rewrite: (path: string) => path.replace(`/api/${index}`, ''),
    },
  ]),
);
const server = {
  host: LOOPBACK_ADDRESS,
  port: PREVIEW_PORT,
  strictPort: true,
  proxy,
};

export default defineConfig({
  cacheDir: '../.cache/vite',
  clearScreen: false,
  plugins: [react(), workletsPlugin, pdfPlugin],
  define: {
    global: 'globalThis',
    'import.meta.env.RELAY_URL': `'ws://${LOOPBACK_ADDRESS}:${RELAY_PORT}'`,
    __DEV__: String(process.env.NODE_ENV !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: `../.cache/preview-${PREVIEW_PORT}`,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: `${import.meta.dirname}/app.html`, moduleTypes },
  },
  server,
  preview: server,
});
