import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
  within,
} from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { chooseOption, pressButton, pressPaletteKeys } from '../../../dev/testing/userActions';
import { createRules } from '../../scoring/defaults';

async function openQuestions(notation, rules = {}) {
  await renderApp({ route: { name: 'Editor' }, settings: { rules: createRules(rules) } });
  pressPaletteKeys(notation);
  pressButton(/^Next/);
}

describe('for a closed hand without winds or dora', () => {
  beforeEach(() => openQuestions('123m 567m 345p 22s 678s'));

  it('preselects no answer', () => {
    expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
  });

  it('names the first missing answer on the disabled button', () => {
    chooseOption('How the hand was won', 'Drew the tile');
    chooseOption('Dealer', 'No');
    chooseOption('Riichi', 'No');

    expect(screen.getByRole('button', { name: 'Answer: any called sets?' })).toBeDisabled();
  });

  it('collapses the winds', () => {
    expect(screen.getByRole('button', { name: /^No need: winds/ })).toBeCollapsed();
  });

  it('changes the winning tile', async () => {
    pressButton('Change the winning tile');
    chooseOption('Winning tile', '2 of bamboo');
    await waitForElementToBeRemoved(() => screen.getByText('Which tile won?'));

    expect(screen.getByRole('img', { name: '2 of bamboo' })).toBeOnTheScreen();
  });

  it('asks for the skipped dora indicator and then for its ura', async () => {
    chooseOption('Riichi', 'Yes');
    pressButton('Add a dora indicator');

    pressPaletteKeys('3p W');
    await waitForElementToBeRemoved(() => screen.getByLabelText('Tile palette'));

    expect(
      screen.getByLabelText('Ura dora indicator: West wind. The ura dora is North wind'),
    ).toBeOnTheScreen();
  });

  it('drops the riichi question once a set is marked as called', () => {
    chooseOption('Riichi', 'No');

    fireEvent.press(screen.getByRole('checkbox', { name: /^3 of circles/ }));

    expect(screen.queryByLabelText('Riichi')).not.toBeOnTheScreen();
  });

  it('shows the other situations while they are collapsed', () => {
    chooseOption('Riichi', 'Yes');
    pressButton(/^Other situations/);
    fireEvent.press(screen.getByRole('switch', { name: 'Ippatsu' }));
    pressButton('Add a riichi stick');

    pressButton(/^Other situations/);

    expect(screen.getByText('Ippatsu · 0 honba · 1 riichi stick')).toBeOnTheScreen();
  });
});

it('offers only as many extracted Norths as the hand leaves', async () => {
  await openQuestions('123p 567p 345s NN 678s', { players: 3 });

  expect(within(screen.getByLabelText('North tiles set aside')).getAllByRole('radio')).toHaveLength(
    3,
  );
});

it('leads back to the editor when the draft is empty', async () => {
  await renderApp({ route: { name: 'Questions' } });

  pressButton('Edit the tiles');

  expect(screen.getByRole('heading', { name: 'Pick tiles' })).toBeOnTheScreen();
});
