import { databaseConfigurationSchema, parseConfiguration } from './configuration';
import { migrateDatabase } from './database/migrateDatabase';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { DATABASE_URL } = parseConfiguration(databaseConfigurationSchema, process.env);
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
