import { once } from 'node:events';
import { parseConfiguration, relayConfigurationSchema } from './configuration';
import { runCommand } from './runCommand';
import { startRelay } from './startRelay';

runCommand(async () => {
  const configuration = parseConfiguration(relayConfigurationSchema, process.env);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const relay = await startRelay(configuration);
  await shutdownSignal;
  await relay.close();
});
