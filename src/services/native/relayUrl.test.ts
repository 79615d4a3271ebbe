import { transformFileSync } from '@babel/core';
import { runInNewContext } from 'node:vm';

/** Compiles the module again for each case, because RELAY_URL is fixed at compile time. */
function evaluateRelayUrl({ platform, relayUrl }) {
  jest.replaceProperty(process, 'env', { ...process.env, RELAY_URL: relayUrl });
  const { code } = transformFileSync(require.resolve('./relayUrl'));
  const moduleScope = {
    exports: {},
    require: name => (name === 'react-native' ? { Platform: { OS: platform } } : require(name)),
  };
  runInNewContext(code, moduleScope);
  return moduleScope.exports.getRelayUrl();
}

afterEach(() => jest.restoreAllMocks());

it('returns RELAY_URL when it is set', () => {
  expect(evaluateRelayUrl({ platform: 'android', relayUrl: 'https://relay.invalid' })).toBe(
    'https://relay.invalid',
  );
});

it("defaults to the emulator's host on Android", () => {
  expect(evaluateRelayUrl({ platform: 'android' })).toBe('http://10.0.2.2:8787');
});

it('defaults to localhost on iOS', () => {
  expect(evaluateRelayUrl({ platform: 'ios' })).toBe('http://localhost:8787');
});
