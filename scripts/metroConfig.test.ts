import metroConfig from '../metro.config';

it('resolves a TypeScript module before a JSON file of the same name', () => {
  expect(metroConfig.resolver.sourceExts.at(-1)).toBe('json');
});
