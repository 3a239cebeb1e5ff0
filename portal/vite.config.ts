import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const SERVER_URL = process.env.KINDOSE_SERVER_URL ?? 'http://127.0.0.1:8080';

export default defineConfig({
  base: '/portal/',
  plugins: [react()],
  build: {
    // The content security policy allows no data: URL.
    assetsInlineLimit: 0,
    // The first page needs the chart library, so splitting it off would only add a request.
    chunkSizeWarningLimit: 1400,
  },
  server: {
    port: 5173,
    strictPort: true,
    proxy: { '^/(auth|account|wearers|events)': { target: SERVER_URL, ws: true } },
  },
});
