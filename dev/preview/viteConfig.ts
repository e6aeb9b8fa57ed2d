import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import { HOST, PROJECT_DIRECTORY, type BackendPorts } from '../backend';

const ROOT_DIRECTORY = resolve(PROJECT_DIRECTORY, 'dev/preview');

// Libraries ship their own `.web` files; the app has none.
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

// Without it a sheet opens, but clicks pass through its backdrop.
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /(@gorhom\/bottom-sheet|react-native-reanimated)\/lib\/.*\.js$/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

// Some libraries ship JSX in `.js` files.
const rolldownOptions = {
  resolve: { extensions },
  moduleTypes: { '.js': 'jsx' as const },
  plugins: [workletsPlugin],
};

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    mode,
    root: ROOT_DIRECTORY,
    cacheDir: resolve(PROJECT_DIRECTORY, '.cache/vite'),
    logLevel: 'error',
    plugins: [react()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions },
    build: {
      outDir: resolve(PROJECT_DIRECTORY, '.cache/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { ...rolldownOptions, input: resolve(ROOT_DIRECTORY, 'phone.html') },
    },
  };
}

/** One address serves the preview, the API, live updates and the console, as a proxy does in production. */
export function createServerOptions(port: number, backendPorts: BackendPorts) {
  const rewrite = (path: string) => path.replace(/^\/api/, '');
  const apiTarget = `http://${HOST}:${backendPorts.api}`;
  return {
    host: HOST,
    port,
    strictPort: true,
    proxy: {
      '/api/socket.io': { target: `http://${HOST}:${backendPorts.live}`, ws: true, rewrite },
      '/api/': { target: apiTarget, rewrite },
      '/console': { target: apiTarget },
    },
  };
}
