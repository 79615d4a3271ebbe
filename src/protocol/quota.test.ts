import {
  calculateLocalDate,
  chargeScan,
  countRemainingScans,
  createBonusRequest,
  creditBonus,
  rollOverQuota,
} from './quota';

const state = { date: '2030-05-10', used: 22, bonusGranted: 5, adsWatched: 1 };

describe('calculateLocalDate', () => {
  it.each([
    ['2030-05-10T14:59:59Z', 540, '2030-05-10'],
    ['2030-05-10T15:00:00Z', 540, '2030-05-11'],
    ['2030-05-10T18:15:00Z', 345, '2030-05-11'],
    ['2030-01-01T11:59:59Z', -720, '2029-12-31'],
  ])('converts %s at offset %i to %s', (time, utcOffsetMinutes, expected) => {
    expect(calculateLocalDate(Date.parse(time), utcOffsetMinutes)).toBe(expected);
  });
});

describe('countRemainingScans', () => {
  it('adds the bonus to the daily limit', () => {
    expect(countRemainingScans(state)).toBe(3);
  });

  it('is never negative', () => {
    expect(countRemainingScans({ ...state, used: 26 })).toBe(0);
  });
});

describe('rollOverQuota', () => {
  it.each(['2030-05-10', '2030-05-09', '2030-05-08'])('keeps 2030-05-10 on %s', localDate => {
    expect(rollOverQuota(state, localDate)).toBe(state);
  });

  it.each(['2030-05-11', '2030-05-07'])('resets 2030-05-10 on %s', date => {
    expect(rollOverQuota(state, date)).toEqual({ date, used: 0, bonusGranted: 0, adsWatched: 0 });
  });
});

describe('chargeScan', () => {
  it('charges the last scan', () => {
    expect(chargeScan({ ...state, used: 24 })).toMatchObject({ used: 25 });
  });

  it('returns null when no scan remains', () => {
    expect(chargeScan({ ...state, used: 25 })).toBeNull();
  });
});

describe('creditBonus', () => {
  it('credits five scans for the next ad', () => {
    expect(creditBonus(state, createBonusRequest(state))).toMatchObject({
      bonusGranted: 10,
      adsWatched: 2,
    });
  });

  it.each([
    ['a repeated ad', '2030-05-10', 1],
    ['a skipped sequence number', '2030-05-10', 3],
    ['an earlier date', '2030-05-09', 2],
    ['a later date', '2030-05-11', 2],
  ])('ignores %s', (_title, date, adSequenceNumber) => {
    expect(creditBonus(state, { date, adSequenceNumber })).toBe(state);
  });

  it('ignores a fourth ad', () => {
    const fullState = { ...state, bonusGranted: 15, adsWatched: 3 };

    expect(creditBonus(fullState, createBonusRequest(fullState))).toBe(fullState);
  });
});
