import { fileURLToPath } from 'node:url';
import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const fromHere = path => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: fromHere('.'),
  base: '/console/',
  plugins: [react(), tailwindcss()],
  resolve: {
    alias: { '#rules': fromHere('../../packages/rules/src/index.js') },
  },
  build: { chunkSizeWarningLimit: 700 },
  server: {
    proxy: {
      '^/(operator|imports)/': `http://127.0.0.1:${process.env.PORT || 3000}`,
    },
  },
});
