import { defineConfig } from 'vitest/config';

// Tests that render components or import Expo modules end in .test.tsx and run under Jest.
export default defineConfig({
  test: {
    include: ['{core,reader,backend,mobile,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/.cache/**', '**/dist/**'],
    setupFiles: ['./test/setup/property-tests.ts'],
    env: { ORT_DISABLE_TELEMETRY: '1' },
    // No test mocks a module, so the files of a worker share their imports.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
