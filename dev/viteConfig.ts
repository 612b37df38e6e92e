import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {normalizePath, type InlineConfig, type Plugin} from 'vite';

const resolvePath = (relativePath: string) =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const SOURCE_DIRECTORY = normalizePath(resolvePath('../src/'));

// The .web.* files belong to libraries; this project has none.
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

/** Applies the Babel plugin that Metro applies, or animations do not run. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'post',
  async transform(source, filename) {
    if (
      !filename.startsWith(SOURCE_DIRECTORY) ||
      !/react-native-(reanimated|worklets)/.test(source)
    ) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result?.code ?? source, map: result?.map};
  },
};

type ViteOptions = {apiUrl?: string; port?: number; isProduction?: boolean};

export function createViteConfig({
  apiUrl,
  port,
  isProduction = false,
}: ViteOptions): InlineConfig {
  const define = {__DEV__: String(!isProduction), global: 'globalThis'};
  const server = {
    host: '127.0.0.1',
    port,
    proxy: {'^/(v1|media)/': {target: apiUrl, ws: true}},
  };
  return {
    configFile: false,
    root: resolvePath('./browser'),
    cacheDir: resolvePath('../.local/vite'),
    logLevel: 'error',
    plugins: [react({include: /\.tsx?$/}), workletsPlugin],
    define,
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions}, transform: {define}},
    },
    build: {
      outDir: resolvePath('../.local/browser'),
      emptyOutDir: true,
      reportCompressedSize: false,
    },
    server,
    preview: server,
  };
}
