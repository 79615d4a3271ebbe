import { parseConfiguration, relayConfigurationSchema } from './configuration';
import { runCommand } from './runCommand';
import { startRelay } from './startRelay';

/** The listeners stay registered: npm forwards a signal that the process group already received. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

runCommand(async () => {
  const configuration = parseConfiguration(relayConfigurationSchema, process.env);
  const shutdownSignal = waitForShutdownSignal();
  const relay = await startRelay(configuration);
  await shutdownSignal;
  await relay.close();
});
