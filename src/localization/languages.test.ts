import { resolveLanguage } from './languages';

it('prefers the selected language to the device language', () => {
  expect(resolveLanguage('en', ['ja'])).toBe('en');
});

it('uses the first supported device language for the system setting', () => {
  expect(resolveLanguage('system', ['fr', 'ja', 'en'])).toBe('ja');
});

it('falls back to English when no device language is supported', () => {
  expect(resolveLanguage('system', ['fr'])).toBe('en');
});
