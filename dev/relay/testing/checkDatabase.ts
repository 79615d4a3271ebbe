import { describeError } from '../../../relay/src/describeError';
import { getDatabaseUrl, runQuery } from './temporaryDatabase';

/** Jest's global setup. It exits by itself, because Jest prints a thrown error with its stack. */
export default async function checkDatabase(): Promise<void> {
  try {
    await runQuery(getDatabaseUrl(), 'SELECT 1');
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
