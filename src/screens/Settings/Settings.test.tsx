import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';

let storage;

function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

async function readStoredSettings() {
  return JSON.parse(await storage.getItem('settings')).state;
}

beforeEach(async () => {
  const deviceInfo = { ...createFakeServices().deviceInfo, getAppVersion: () => '2.3.4' };
  ({ storage } = await renderApp({ route: { name: 'Settings' }, services: { deviceInfo } }));
});

it.each([
  ['Red dora', { rules: { redDora: false } }],
  ['Open tanyao', { rules: { openTanyao: false } }],
  ['Round up to mangan', { rules: { kiriageMangan: true } }],
  ['Tile labels', { hasTileLabels: false }],
  ['Haptics', { isHapticsEnabled: false }],
])('stores a change of %s', async (name, expectedSettings) => {
  await pressControl('switch', name);

  expect(await readStoredSettings()).toMatchObject(expectedSettings);
});

it('hides the three-player options with four players', () => {
  expect(screen.queryByRole('radio', { name: 'Split payment' })).toBeNull();
  expect(screen.queryByRole('switch', { name: 'North extraction' })).toBeNull();
});

it('stores the three-player options', async () => {
  await pressControl('radio', '3 players');
  await pressControl('radio', 'Split payment');
  await pressControl('switch', 'North extraction');

  expect(await readStoredSettings()).toMatchObject({
    rules: { players: 3, sanmaTsumo: 'split', northDora: false },
  });
});

it('keeps term links outside the switch, where a screen reader reaches them', () => {
  expect(screen.getByRole('link', { name: 'red five' })).toBeOnTheScreen();
  expect(within(screen.getByRole('switch', { name: 'Red dora' })).queryByRole('link')).toBeNull();
});

it('follows the device language by default', async () => {
  await pressControl('button', /^Language/);

  expect(screen.getByRole('radio', { name: 'Device language' })).toBeChecked();
});

it('changes the language at once', async () => {
  await pressControl('button', /^Language/);
  await pressControl('radio', '日本語');

  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('shows the app version', () => {
  expect(screen.getByText('2.3.4')).toBeOnTheScreen();
});
