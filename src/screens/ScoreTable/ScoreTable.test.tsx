import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { createRules } from '../../scoring/defaults';

function renderTable(ruleOverrides) {
  return renderApp({
    route: { name: 'ScoreTable' },
    settings: { rules: createRules(ruleOverrides) },
  });
}

function getCell(name) {
  return screen.getByLabelText(new RegExp(`^${name}`));
}

async function openCell(name, ruleOverrides) {
  await renderTable(ruleOverrides);
  fireEvent.press(screen.getByText('Show 20 to 110 fu'));
  fireEvent.press(getCell(name));
}

describe('the table', () => {
  it('starts with the 12 common cells', async () => {
    await renderTable();

    expect(screen.getAllByLabelText(/^\d+ fu \d han/)).toHaveLength(12);
  });

  it('expands to all 44 cells', async () => {
    await renderTable();

    pressButton('Show 20 to 110 fu');

    expect(screen.getAllByLabelText(/^\d+ fu \d han/)).toHaveLength(44);
  });

  it("shows the dealer's figures on the Dealer tab", async () => {
    await renderTable();

    fireEvent.press(screen.getByRole('radio', { name: 'Dealer' }));

    expect(getCell('30 fu 3 han')).toHaveAccessibleName(
      '30 fu 3 han. Discard: 5,800. Self-draw: 2,000 each.',
    );
  });

  it('applies kiriageMangan and states it', async () => {
    await renderTable({ kiriageMangan: true });

    expect(getCell('30 fu 4 han')).toHaveTextContent(/^8,000/);
    expect(screen.getByText('Rounds up to mangan')).toBeOnTheScreen();
  });

  it('applies the three-player split and states it', async () => {
    await renderTable({ players: 3, sanmaTsumo: 'split' });

    expect(getCell('30 fu 2 han')).toHaveTextContent(/800 \/ 1,300$/);
    expect(screen.getByText(/the two payers split/)).toBeOnTheScreen();
  });
});

describe('the sheet of a cell', () => {
  it("lists the example's yaku", async () => {
    await openCell('Yakuman');

    expect(screen.getByText('Kokushi musou')).toBeOnTheScreen();
  });

  it('opens on self-draw when a discard win is impossible', async () => {
    await openCell('20 fu 2 han');

    expect(screen.getByText('Winning tile: self-drawn')).toBeOnTheScreen();
  });

  it('explains an impossible half', async () => {
    await openCell('25 fu 2 han');

    fireEvent.press(screen.getByRole('radio', { name: 'Self-draw' }));

    expect(screen.getByText(/always adds a third/)).toBeOnTheScreen();
  });

  it('states that kiriageMangan raised the score', async () => {
    await openCell('60 fu 3 han', { kiriageMangan: true });

    expect(screen.getByText('Rounded up to mangan')).toBeOnTheScreen();
  });
});
