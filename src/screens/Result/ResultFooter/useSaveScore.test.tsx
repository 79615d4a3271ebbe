import { fireEventAsync, screen } from '@testing-library/react-native';

import { createScoredDraft } from '../../../../dev/testing/historyEntries';
import { renderApp } from '../../../../dev/testing/renderApp';

function renderResult(origin) {
  return renderApp({ route: { name: 'Result', params: { ...createScoredDraft(), origin } } });
}

function pressSave() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

it('shows a history entry as saved', async () => {
  await renderResult('history');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  let storage;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    ({ storage } = await renderResult('draft'));
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    await pressSave();
  });

  it('shows an error and not "Saved"', () => {
    expect(screen.getByText(/^Couldn't save this score/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('saves on the next tap', async () => {
    await pressSave();

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(await storage.getAllKeys()).toContainEqual(expect.stringMatching(/^history:/));
  });

  it('removes the error once the score is saved', async () => {
    await pressSave();

    expect(screen.queryByText(/^Couldn't save this score/)).toBeNull();
  });
});
