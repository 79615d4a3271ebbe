import { parseConfiguration, relayConfigurationSchema } from '../../relay/src/configuration';
import { migrateDatabase } from '../../relay/src/database/migrateDatabase';
import { startRelay } from '../../relay/src/startRelay';
import { startFakeVisionService } from './fakeVisionService';

interface DevelopmentRelay {
  isVisionSimulated: boolean;
  close(): Promise<void>;
}

/** Migrates and starts the real relay, with the fake vision service unless VISION_BASE_URL is set. */
export async function startDevelopmentRelay(
  environment: NodeJS.ProcessEnv,
  port: number,
): Promise<DevelopmentRelay> {
  const fakeVisionService = environment.VISION_BASE_URL ? null : await startFakeVisionService();
  try {
    const configuration = parseConfiguration(relayConfigurationSchema, {
      LOG_LEVEL: 'warn',
      ...environment,
      ...fakeVisionService?.environment,
      HOST: '127.0.0.1',
      PORT: String(port),
    });
    await migrateDatabase(configuration.DATABASE_URL);
    const relay = await startRelay(configuration);
    return {
      isVisionSimulated: fakeVisionService !== null,
      async close() {
        await relay.close();
        await fakeVisionService?.close();
      },
    };
  } catch (error) {
    await fakeVisionService?.close();
    throw error;
  }
}
