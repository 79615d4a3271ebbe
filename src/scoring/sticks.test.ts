import { findEasierPayment, splitIntoSticks } from './sticks';

function countSticks(amount) {
  return Object.values(splitIntoSticks(amount)).reduce((sum, count) => sum + count);
}

it('uses the largest sticks first', () => {
  expect(splitIntoSticks(18300)).toEqual({ 10000: 1, 5000: 1, 1000: 3, 100: 3 });
});

it.each([
  [2600, 3000, 400],
  [3900, 4000, 100],
  [4500, 5000, 500],
  [7700, 8000, 300],
])('offers to pay %i as %i with %i change', (exactAmount, amount, change) => {
  expect(findEasierPayment(exactAmount)).toEqual({ amount, change });
});

it('offers an easier payment exactly when it moves fewer sticks', () => {
  const amounts = Array.from({ length: 500 }, (_, index) => 100 * (index + 1));

  const mismatches = amounts.filter(amount => {
    const roundedAmount = Math.ceil(amount / 1000) * 1000;
    const stickCount = countSticks(roundedAmount) + countSticks(roundedAmount - amount);
    const savesSticks = stickCount < countSticks(amount);
    return savesSticks !== (findEasierPayment(amount) !== null);
  });

  expect(mismatches).toEqual([]);
});
