import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser builds as .web.* files. The app has no such file.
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

// The relay sends no CORS headers, so the browser reaches it through this proxy.
const serverOptions = {
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
  proxy: process.env.RELAY_PORT
    ? { '/v1': `http://127.0.0.1:${process.env.RELAY_PORT}` }
    : undefined,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { outDir: '../../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
  server: serverOptions,
  preview: serverOptions,
}));
