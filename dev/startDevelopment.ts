import path from 'node:path';

async function startDevelopment(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
  });
  await server.listen();
  server.printUrls();
}

startDevelopment();
