import { startCommand } from '../../dev/relay/testing/startCommand';
import { parseConfiguration, relayConfigurationSchema } from './configuration';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://relay@database.invalid/relay',
  VISION_BASE_URL: 'https://vision.invalid/v1',
  VISION_MODEL: 'model',
};

function parseVariables(overrides) {
  return parseConfiguration(relayConfigurationSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

it('has a default for each optional variable', () => {
  expect(parseVariables({})).toEqual({
    ...REQUIRED_VARIABLES,
    VISION_EXTRA_BODY: {},
    HOST: '127.0.0.1',
    PORT: 8787,
    TRUSTED_PROXIES: [],
    LOG_LEVEL: 'info',
    MAX_SCANS_PER_ADDRESS_PER_MINUTE: 60,
    MAX_CONCURRENT_SCANS: 64,
    MAX_VISION_CALLS_PER_DAY: 10_000,
  });
});

it('treats a blank variable as unset', () => {
  expect(parseVariables({ PORT: ' ' }).PORT).toBe(8787);
});

it('splits TRUSTED_PROXIES at commas', () => {
  const { TRUSTED_PROXIES } = parseVariables({ TRUSTED_PROXIES: '192.0.2.0/24, ::1' });

  expect(TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '::1']);
});

it.each([
  ['DATABASE_URL', 'database.invalid'],
  ['VISION_BASE_URL', 'vision.invalid/v1'],
  ['VISION_EXTRA_BODY', '{store: false}'],
  ['VISION_EXTRA_BODY', '[]'],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['MAX_CONCURRENT_SCANS', '0'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(`Invalid configuration. ${name}`);
});

it('does not quote an invalid value', () => {
  expect(() => parseVariables({ DATABASE_URL: 'mysql://relay:secret@database.invalid' })).toThrow(
    new Error('Invalid configuration. DATABASE_URL: expected a postgres:// URL'),
  );
});

it('exits the production entry point with one line that names each missing variable', async () => {
  expect(await startCommand('main.ts', {}).result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr:
      'Invalid configuration. DATABASE_URL: not set; VISION_BASE_URL: not set; VISION_MODEL: not set\n',
  });
});
