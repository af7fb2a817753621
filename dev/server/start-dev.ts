import { spawn } from 'node:child_process';

import { createCatalogHost, listenOnLoopback } from './http-server';

async function startDevServers(): Promise<void> {
  const appPort = process.env.PORT ?? '8081';
  const { origin: catalogOrigin } = await listenOnLoopback(createCatalogHost());

  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', appPort];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_CATALOG_ORIGIN: catalogOrigin,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Disables the DevTools download and the Bonjour broadcast, which EXPO_OFFLINE leaves on.
      EXPO_UNSTABLE_HEADLESS: '1',
      // The dev server cannot address a lazy bundle outside dev/, so it serves one bundle.
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
    },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => expo.kill());

  console.log(`\nOpen http://localhost:${appPort} (the first load takes up to a minute).\n`);
}

void startDevServers();
