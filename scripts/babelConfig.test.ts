import { transformSync } from '@babel/core';

function compileSource(source, envName, relayUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, RELAY_URL: relayUrl });
  return transformSync(source, { filename: 'relayUrl.ts', envName, compact: true }).code;
}

afterEach(() => jest.restoreAllMocks());

describe('babel.config.js', () => {
  it('inlines RELAY_URL in a release bundle', () => {
    const code = compileSource(
      'connect(process.env.RELAY_URL)',
      'production',
      'https://relay.invalid',
    );

    expect(code).toBe('connect("https://relay.invalid");');
  });

  it.each([
    undefined,
    '',
    'http://relay.invalid',
    'relay.invalid',
    'https://',
    'https://[',
    'https://relay.invalid ',
  ])('rejects a release bundle when RELAY_URL is %p', relayUrl => {
    expect(() => compileSource('', 'production', relayUrl)).toThrow(
      `RELAY_URL is "${relayUrl ?? ''}"; a release bundle requires the relay's HTTPS URL`,
    );
  });

  it('builds a debug bundle without RELAY_URL', () => {
    const code = compileSource('connect(process.env.RELAY_URL)', 'development', undefined);

    expect(code).toBe('connect(undefined);');
  });

  it('keeps only console.warn and console.error in a release bundle', () => {
    const source = 'console.log(1); console.info(2); console.warn(3); console.error(4);';

    expect(compileSource(source, 'production', 'https://relay.invalid')).toBe(
      'console.warn(3);console.error(4);',
    );
  });
});
