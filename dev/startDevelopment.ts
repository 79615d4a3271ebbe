import path from 'node:path';

import { describeError } from '../relay/src/describeError';
import { DEFAULT_RELAY_PORT } from '../src/protocol/http';

interface RelayDescription {
  relay: string;
  tileReading: string;
}

async function startRelayIfConfigured(): Promise<RelayDescription> {
  if (!process.env.DATABASE_URL) {
    return { relay: 'simulated; set DATABASE_URL to run the real relay', tileReading: 'simulated' };
  }
  // Vite's configuration reads RELAY_PORT, and the preview reads VITE_VISION_SERVICE.
  process.env.RELAY_PORT ??= String(DEFAULT_RELAY_PORT);
  const { startDevelopmentRelay } = await import('./relay/startDevelopmentRelay');
  const port = Number(process.env.RELAY_PORT);
  const { isVisionSimulated } = await startDevelopmentRelay(process.env, port);
  process.env.VITE_VISION_SERVICE = isVisionSimulated ? 'fake' : 'real';

  return {
    relay: `real, on PostgreSQL, at http://127.0.0.1:${port}`,
    tileReading: isVisionSimulated
      ? 'simulated; set VISION_BASE_URL and VISION_MODEL to use a vision service'
      : 'real, by the service at VISION_BASE_URL',
  };
}

async function startPreview(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    clearScreen: false,
  });
  await server.listen();
  server.printUrls();
}

async function startDevelopment(): Promise<void> {
  const { relay, tileReading } = await startRelayIfConfigured();
  await startPreview();
  console.log(`
  Screens, scoring, storage  real
  Camera                     simulated
  Relay and quota            ${relay}
  Tile reading               ${tileReading}
`);
}

startDevelopment().catch(error => {
  console.error(describeError(error));
  // A server that has already started would keep the process alive.
  process.exit(1);
});
