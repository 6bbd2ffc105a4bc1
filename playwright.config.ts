import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
// A development build reports React's warnings; the benchmark sets 'production'.
const mode = process.env.PREVIEW_MODE ?? 'development';
const viteOptions = `--mode ${mode} --outDir ../build/preview-${port} --logLevel error`;

export default defineConfig({
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'bench', testDir: 'bench/screens' },
  ],
});
