const RELAY_URL_OVERRIDE = {
  test: filePath => /relayUrl\.ts$/.test(filePath),
  plugins: [['transform-inline-environment-variables', { include: ['RELAY_URL'] }]],
};

function assertReleaseRelayUrl(relayUrl) {
  if (!/^https:\/\/\S+$/i.test(relayUrl) || !URL.canParse(relayUrl)) {
    throw new Error(
      `RELAY_URL is "${relayUrl}"; a release bundle requires the relay's HTTPS URL, ` +
        'such as RELAY_URL=https://relay.example.com',
    );
  }
}

module.exports = api => {
  const relayUrl = api.cache.using(() => process.env.RELAY_URL ?? '');

  // zod uses `export * as`, which the React Native preset does not transform.
  const plugins = ['@babel/plugin-transform-export-namespace-from'];
  // Xcode, Gradle and the CLI all build release bundles in Babel's production environment.
  if (api.env('production')) {
    assertReleaseRelayUrl(relayUrl);
    plugins.push(['transform-remove-console', { exclude: ['warn', 'error'] }]);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins,
    overrides: [RELAY_URL_OVERRIDE],
  };
};
