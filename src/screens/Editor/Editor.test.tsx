import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { chooseOption, pressButton, pressPaletteKeys } from '../../../dev/testing/userActions';

function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(element => element.props.accessibilityLabel);
}

beforeEach(() => renderApp({ route: { name: 'Editor' } }));

it('disables Next with the number of missing tiles', () => {
  pressPaletteKeys('123m');

  expect(screen.getByRole('button', { name: 'Next · 11 tiles missing' })).toBeDisabled();
});

it('renders no other tile or key when a tile is added', () => {
  const tilePattern = / of | wind| dragon/;
  pressPaletteKeys('123m');
  // A host element keeps its props object for as long as its component does not render.
  const previousProps = screen.getAllByLabelText(tilePattern).map(element => element.props);

  pressPaletteKeys('4m');

  const renderedLabels = screen
    .getAllByLabelText(tilePattern)
    .filter(element => !previousProps.includes(element.props))
    .map(element => element.props.accessibilityLabel);
  expect(renderedLabels).toEqual(['In the hand: 4 of characters']);
});

it('highlights the waits at 13 tiles', () => {
  pressPaletteKeys('123m 567m 345p 22s 67s');

  expect(listLabels(/completes the hand/)).toEqual([
    '5 of bamboo, completes the hand',
    '8 of bamboo, completes the hand',
    'red 5 of bamboo, completes the hand',
  ]);
});

it('marks the unmatched tiles of 14 tiles that form no hand', () => {
  pressPaletteKeys('123m 567m 345p 22s 67s E');

  expect(listLabels(/does not fit/)).toEqual([
    'In the hand: 6 of bamboo, does not fit',
    'In the hand: 7 of bamboo, does not fit',
    'Winning tile: East wind, does not fit',
  ]);
});

it('says that Next skips an empty dora slot', () => {
  pressPaletteKeys('123m 567m 345p 22s 678s');

  expect(screen.getByRole('button', { name: 'Next without dora' })).toBeEnabled();
});

describe('a key that is pressed when every slot is full', () => {
  beforeEach(() => pressPaletteKeys('123m 567m 345p 22s 678s 3p 9p'));

  it('disables Next', () => {
    expect(screen.getByRole('button', { name: 'Next · place the tile first' })).toBeDisabled();
  });

  it('is discarded by Cancel', () => {
    pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  it('can become another dora indicator', () => {
    pressButton('Add a dora indicator');

    expect(listLabels(/^Dora indicator: 9 of circles/)).toHaveLength(1);
  });
});

it('shows the dora that an indicator selects', () => {
  pressButton('Add a dora indicator');
  pressPaletteKeys('9p');

  expect(listLabels(/^Dora indicator/)).toEqual([
    'Dora indicator: 9 of circles. The dora is 1 of circles',
  ]);
});

it('deletes a tile on a long press', () => {
  pressPaletteKeys('12m');

  fireEvent(screen.getByLabelText('In the hand: 1 of characters'), 'longPress');

  expect(listLabels(/^In the hand/)).toEqual(['In the hand: 2 of characters']);
});

it('undoes Clear', () => {
  pressPaletteKeys('E');
  pressButton('Clear');

  pressButton('Undo');

  expect(listLabels(/^In the hand/)).toEqual(['In the hand: East wind']);
});

describe('a selected tile', () => {
  beforeEach(() => {
    pressPaletteKeys('1234p');
    pressButton('In the hand: 2 of circles');
  });

  it('is replaced by the next palette tap', () => {
    pressPaletteKeys('E');

    expect(listLabels(/^In the hand/)[1]).toBe('In the hand: East wind');
  });

  it('can become the winning tile', () => {
    pressButton('Make winning tile');

    expect(listLabels(/^Winning tile:/)).toEqual(['Winning tile: 2 of circles']);
  });

  it('can have one of its sequences marked as called', () => {
    pressButton('Mark set');
    pressButton('Chi: 2 of circles, 3 of circles, 4 of circles');

    expect(listLabels(/^In the hand/)).toEqual(['In the hand: 1 of circles']);
  });
});

it('lets the five of a new call be red', () => {
  chooseOption('What a tap adds', 'Chi');
  pressPaletteKeys('3p');

  fireEvent.press(screen.getByRole('switch', { name: 'Red five' }));

  expect(listLabels(/^Chi:/)).toEqual(['Chi: 3 of circles, 4 of circles, red 5 of circles']);
});

it('unmarks a selected call', () => {
  chooseOption('What a tap adds', 'Pon');
  pressPaletteKeys('E');

  pressButton(/^Pon:/);
  pressButton('Unmark set');

  expect(listLabels('In the hand: East wind')).toHaveLength(3);
});

describe('after four copies are declared a kan', () => {
  beforeEach(() => {
    pressPaletteKeys('EEEE');
    pressButton('Closed kan');
  });

  it('disables their palette key', () => {
    expect(screen.getByLabelText('East wind')).toBeDisabled();
  });

  it('has a second dora slot', () => {
    expect(listLabels('Add a dora indicator')).toHaveLength(2);
  });
});

it('links a fourth plain five to Settings', () => {
  pressPaletteKeys('5555p');
  pressButton('Closed kan');

  pressButton('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
