import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import {
  createScoredDraft,
  generateEntries,
  storeEntries,
} from '../../../dev/testing/historyEntries';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButtonAsync } from '../../../dev/testing/userActions';
import { createEntry, getEntryKey } from '../../store/history/historyEntry';

const ENTRY = {
  ...createEntry(createScoredDraft()),
  createdAt: new Date('2026-01-03T20:41').toISOString(),
};
// The time format follows the locale of the process.
const ROW_NAME = /^Riichi \+1, 2,000 points, (20|8).41.* · 30\sfu · 2\shan, Picked by hand$/;

let storage;

async function renderHistory(entries) {
  if (entries) {
    await storeEntries(storage, entries);
  }
  await renderApp({ route: { name: 'History' }, services: { storage } });
}

async function deleteFirstRow() {
  const [row] = screen.getAllByLabelText(/points/);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-01-03T23:59') });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  storage = createMemoryStorage();
});

afterEach(() => jest.useRealTimers());

describe('with no entries', () => {
  beforeEach(() => renderHistory());

  it('offers no Clear all', () => {
    expect(screen.queryByRole('button', { name: 'Clear all' })).toBeNull();
  });

  it('leads to the tile editor', async () => {
    await pressButtonAsync('Pick tiles');

    expect(screen.getByRole('heading', { name: 'Pick tiles' })).toBeOnTheScreen();
  });
});

describe('with one entry', () => {
  beforeEach(() => renderHistory([ENTRY]));

  it('names its top yaku, points, time, value and source', () => {
    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  it('renames Today to Yesterday at midnight', () => {
    const header = screen.getByRole('heading', { name: 'Today' });

    act(() => jest.advanceTimersByTime(60_000));

    expect(header).toHaveTextContent('Yesterday');
  });

  it('deletes it through the accessibility action', async () => {
    await deleteFirstRow();

    expect(screen.getByText('No saved scores yet.')).toBeOnTheScreen();
  });

  it('lists it again after Undo', async () => {
    await deleteFirstRow();

    await pressButtonAsync('Undo');

    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  it('keeps it when Clear all is cancelled', async () => {
    await pressButtonAsync('Clear all');
    await pressButtonAsync('Cancel');

    expect(await storage.getAllKeys()).toContain(getEntryKey(ENTRY));
  });

  it('removes it when Clear all is confirmed', async () => {
    await pressButtonAsync('Clear all');
    await pressButtonAsync('Delete all');

    expect(await storage.getAllKeys()).not.toContain(getEntryKey(ENTRY));
  });
});

describe('after deleting one of two entries', () => {
  beforeEach(async () => {
    await renderHistory([ENTRY, { ...ENTRY, id: 'other-entry' }]);
    await deleteFirstRow();
  });

  it('ignores the second tap of a double tap', async () => {
    await pressButtonAsync(ROW_NAME);

    expect(screen.queryByRole('button', { name: 'Show table' })).toBeNull();
  });

  it('opens the remaining entry a second later', async () => {
    act(() => jest.advanceTimersByTime(1000));

    await pressButtonAsync(ROW_NAME);

    expect(screen.getByRole('button', { name: 'Show table' })).toBeOnTheScreen();
  });
});

it('reopens the stored result without scoring the hand again', async () => {
  await renderHistory([{ ...ENTRY, result: { ...ENTRY.result, points: 2100 } }]);

  await pressButtonAsync(/2,100 points/);

  expect(screen.getByRole('button', { name: 'Show table' })).toBeOnTheScreen();
  expect(screen.getAllByText('2,100')).not.toHaveLength(0);
});

it('marks an entry that was saved under three-player rules', async () => {
  await renderHistory([{ ...ENTRY, rules: { ...ENTRY.rules, players: 3 } }]);

  expect(screen.getByText(/3 players$/)).toBeOnTheScreen();
});

it('says how many entries cannot be shown', async () => {
  await storage.setItem('history:2026-01-01T00:00:00.000Z:1', '{"version":2}');

  await renderHistory();

  expect(screen.getByText(/^1 score can't be shown/)).toBeOnTheScreen();
});

describe('after a failed read', () => {
  beforeEach(async () => {
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('database is locked'));
    await renderHistory([ENTRY]);
  });

  it('shows an error instead of the empty state', () => {
    expect(screen.getByText("Couldn't open your scores")).toBeOnTheScreen();
    expect(screen.queryByText('No saved scores yet.')).toBeNull();
  });

  it('lists the entries on retry', async () => {
    await pressButtonAsync('Try again');

    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });
});

it('offers a retry when an older page fails to load', async () => {
  await renderHistory(generateEntries(21));
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('database is locked'));
  const nativeEvent = { contentOffset: { x: 0, y: 1500 } };
  await act(async () => fireEvent.scroll(screen.getByText('Today'), { nativeEvent }));

  await pressButtonAsync('Try again');

  expect(screen.getByText('Swipe a score to the left to delete it.')).toBeOnTheScreen();
});
