import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

/** Libraries ship their browser implementations as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The chart library's optional native gradients, which the app's chart does not use. */
const external = ['react-native-linear-gradient', 'expo-linear-gradient'];

/** Runs the worklets Babel plugin, as Metro does, on the app's files that animate. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (
      filename.includes('node_modules') ||
      !code.includes('react-native-reanimated')
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? {code: result.code, map: result.map} : null;
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes: {'.js': 'jsx'},
      external,
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5_000,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}, external},
  },
}));
