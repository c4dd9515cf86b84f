import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  // The default directory, `assets`, would shadow the route of the same name.
  build: { assetsDir: 'static', chunkSizeWarningLimit: 1_000 },
  server: {
    proxy: {
      '^/(?!dashboard)': { target: process.env.API_URL ?? 'http://127.0.0.1:8080', ws: true },
    },
  },
});
