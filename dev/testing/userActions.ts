import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getTileName } from '../../src/localization/tileNames';
import { parseTiles } from '../../src/scoring/notation';

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Also flushes the promises that the press starts. */
export async function pressButtonAsync(name: string | RegExp): Promise<void> {
  pressButton(name);
  await advanceTime(0);
}

export function chooseOption(groupName: string, optionName: string): void {
  fireEvent.press(
    within(screen.getByLabelText(groupName)).getByRole('radio', { name: optionName }),
  );
}

/** Presses one palette key per tile of `notation`. */
export function pressPaletteKeys(notation: string): void {
  const palette = within(screen.getByLabelText('Tile palette'));
  for (const tile of parseTiles(notation)) {
    fireEvent.press(palette.getByLabelText(new RegExp(`^${getTileName(tile, 'en')}`)));
  }
}
