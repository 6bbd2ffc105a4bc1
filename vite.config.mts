import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their browser implementations as `.web.*` files. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

/** Runs the Babel plugin that Metro runs, on the files that need it. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.(m?js|tsx?)$/,
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        compact: false,
        // The dependency scan passes TypeScript files before they are transpiled.
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: null } : null;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: '../node_modules/.vite',
  plugins: [workletsPlugin],
  define: {
    __DEV__: mode !== 'production',
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  oxc: { jsx: { runtime: 'automatic', development: false } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    // The JSX transform adds this import after the dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions },
      // React Native libraries publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      plugins: [workletsPlugin],
    },
  },
  build: {
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
