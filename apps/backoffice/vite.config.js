import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// What every page needs of the libraries stays in the browser's cache from release to release.
const groups = [
  { name: 'react', test: /node_modules.react(-dom|-router)?[\\/]/ },
  { name: 'mantine', test: /node_modules.@mantine.*\.mjs$/ },
  // withoutEval travels with zod, so that it has run before any chunk builds a schema.
  { name: 'libraries', test: /node_modules.*js$|withoutEval/ },
].map((group) => ({ ...group, tags: ['$initial'] }));

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  build: { sourcemap: 'hidden', rolldownOptions: { output: { codeSplitting: { groups } } } },
});
