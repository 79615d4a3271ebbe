import { formatPoints } from '../localization/formatPoints';
import { LANGUAGES } from '../localization/languages';
import { createContext, DEFAULT_RULES } from '../scoring/defaults';
import { getDoraCode } from '../scoring/dora';
import { isWellFormedMeld } from '../scoring/melds';
import { parseHand, parseTile, parseTiles } from '../scoring/notation';
import { scoreHand } from '../scoring/scoreHand';
import { findWaits } from '../scoring/waits';
import { getEntryById } from './getEntryById';
import { findNextLesson, getLesson, LESSONS } from './lessons';
import { calculateCellScore, LIMIT_ROWS } from './scoreTable';

function getPage(lessonId, pageId) {
  return getEntryById(getLesson(lessonId).pages, pageId);
}

function getCorrectOption(lessonId) {
  return getLesson(lessonId).question.options.find(option => option.isCorrect);
}

/** Scores the pictured hand as won on its first tile. */
function scorePage({ picture }, overrides = {}) {
  const [winTile, ...concealed] = picture.groups
    .filter(group => !group.meldType)
    .flatMap(group => parseTiles(group.tiles));
  const melds = picture.groups
    .filter(group => group.meldType)
    .map(group => ({ type: group.meldType, tiles: parseTiles(group.tiles) }));
  const hand = { concealed, melds, winTile, northCount: 0 };
  return scoreHand(hand, createContext(overrides), DEFAULT_RULES);
}

function isSet({ tiles, meldType }) {
  const types = meldType ? [meldType] : ['chi', 'pon'];
  return types.some(type => isWellFormedMeld({ type, tiles: parseTiles(tiles) }));
}

function calculateRonPoints(cell, isDealer = false) {
  return calculateCellScore(cell, { isDealer, winType: 'ron' }, DEFAULT_RULES).points;
}

function listAmounts({ payments }) {
  return payments.map(payment => payment.amount);
}

describe('LESSONS', () => {
  it('has the five lessons in teaching order', () => {
    expect(LESSONS.map(lesson => lesson.id)).toEqual([
      'winningShape',
      'rounds',
      'calls',
      'dora',
      'scoring',
    ]);
  });

  it.each(LESSONS)('gives $id five pages with a picture', ({ pages }) => {
    expect(pages.filter(page => page.picture)).toHaveLength(5);
  });

  it.each(LESSONS)('gives the question of $id one correct option', ({ question }) => {
    expect(question.options.filter(option => option.isCorrect)).toHaveLength(1);
  });

  it.each(LESSONS)('writes the tiles of $id in valid notation', ({ pages, question }) => {
    const groups = [...pages, question].flatMap(({ picture }) => picture.groups ?? []);
    const notations = [...groups, ...question.options].flatMap(({ tiles }) => tiles ?? []);

    expect(() => notations.map(parseTiles)).not.toThrow();
  });

  it.each(LESSONS)('gives $id one emblem tile', ({ emblemTile }) => {
    expect(() => parseTile(emblemTile)).not.toThrow();
  });
});

describe('winningShape', () => {
  it.each(['runs', 'triplets'])('marks exactly the groups that are not sets on page %s', id => {
    const { groups } = getPage('winningShape', id).picture;

    expect(groups.filter(group => group.isInvalid)).toEqual(groups.filter(group => !isSet(group)));
  });

  it.each(['completeHand', 'yaku'])('shows a hand whose only yaku is a dragon on page %s', id => {
    expect(scorePage(getPage('winningShape', id)).yaku).toMatchObject([{ reason: 'redDragon' }]);
  });

  it('accepts the only wait of the hand in its question', () => {
    const { groups } = getLesson('winningShape').question.picture;
    const concealed = groups.flatMap(group => parseTiles(group.tiles));

    const waits = findWaits({ concealed, melds: [] }, DEFAULT_RULES);

    expect(waits).toEqual([getCorrectOption('winningShape').tiles]);
  });
});

describe('rounds', () => {
  function findTripletsWithoutYaku(triplets, overrides) {
    return triplets.filter(({ tiles }) => {
      const hand = parseHand(`234m 789p 55s 67s +8s pon:${tiles}`);
      return !scoreHand(hand, createContext(overrides), DEFAULT_RULES).valid;
    });
  }

  it('marks the wind that is no yaku for South in the East round', () => {
    const { groups } = getPage('rounds', 'valueWinds').picture;

    const expected = findTripletsWithoutYaku(groups, { roundWind: 'E', seatWind: 'S' });

    expect(groups.filter(group => group.isInvalid)).toEqual(expected);
  });

  it('shows a mangan for a non-dealer and for the dealer', () => {
    const expected = [false, true].map(isDealer => calculateRonPoints(LIMIT_ROWS[0], isDealer));

    expect(listAmounts(getPage('rounds', 'dealerScore').picture)).toEqual(expected);
  });

  it('accepts the only triplet that is no yaku in its question', () => {
    const { picture, options } = getLesson('rounds').question;
    const winds = { roundWind: picture.roundWind, seatWind: picture.highlightedSeat };

    expect(findTripletsWithoutYaku(options, winds)).toEqual([getCorrectOption('rounds')]);
  });
});

describe('calls', () => {
  it('shows only well-formed melds', () => {
    const groups = getLesson('calls').pages.flatMap(page => page.picture.groups);

    expect(groups.filter(group => group.meldType && !isSet(group))).toEqual([]);
  });

  it('shows a complete open hand with no yaku', () => {
    expect(scorePage(getPage('calls', 'openHand'))).toMatchObject({ isOpen: true, valid: false });
  });

  it('shows an open hand that wins with called dragons', () => {
    expect(scorePage(getPage('calls', 'safeCall')).yaku).toMatchObject([{ reason: 'redDragon' }]);
  });
});

describe('dora', () => {
  const doraIndicators = parseTiles('3p');

  it.each(['indicator', 'wrapAround'])('pairs each indicator with its dora on page %s', id => {
    const { pairs } = getPage('dora', id).picture;

    const expected = pairs.map(pair => getDoraCode(pair.indicator, DEFAULT_RULES));

    expect(pairs.map(pair => pair.dora)).toEqual(expected);
  });

  it.each(LANGUAGES)('states the points without and with dora in %s', language => {
    const page = getPage('dora', 'countDora');

    const results = [scorePage(page), scorePage(page, { doraIndicators })];

    expect(page.text[language].body.match(/\d+,\d+/g)).toEqual(
      results.map(result => formatPoints(result.points)),
    );
  });

  it('shows a hand that has three dora and cannot win', () => {
    const result = scorePage(getPage('dora', 'notYaku'), { doraIndicators });

    expect(result).toMatchObject({ valid: false, uncountedDoraHan: 3 });
  });

  it('accepts the dora of the indicator in its question', () => {
    const [indicator] = getLesson('dora').question.picture.groups;

    expect(getCorrectOption('dora').tiles).toBe(getDoraCode(indicator.tiles, DEFAULT_RULES));
  });
});

describe('scoring', () => {
  const doraIndicators = parseTiles('3s');
  const handPage = getPage('scoring', 'han');

  it('shows a hand of 3 han, 2 of them from dora', () => {
    expect(scorePage(handPage, { doraIndicators })).toMatchObject({ han: 3, doraHan: 2 });
  });

  it('shows fu of 20, 8 and 4, which round up from 32 to 40', () => {
    expect(scorePage(getPage('scoring', 'fu'))).toMatchObject({
      fu: 40,
      fuItems: [{ fu: 20 }, { code: '9s', fu: 8 }, { code: 'R', fu: 4 }, { unroundedFu: 32 }],
    });
  });

  it.each(['ron', 'tsumo'])('shows the payments of that hand on %s', winType => {
    const result = scorePage(handPage, { doraIndicators, winType });

    expect(listAmounts(getPage('scoring', winType).picture)).toEqual([
      ...new Set(listAmounts(result)),
    ]);
  });

  it.each(LANGUAGES)('states the non-dealer and dealer points of that hand in %s', language => {
    const results = ['S', 'E'].map(seatWind => scorePage(handPage, { doraIndicators, seatWind }));

    expect(getPage('scoring', 'ron').text[language].body.match(/\d+,\d+/g)).toEqual(
      results.map(result => formatPoints(result.points)),
    );
  });

  it('shows the points of the first three limits', () => {
    const expected = LIMIT_ROWS.slice(0, 3).map(row => calculateRonPoints(row));

    expect(listAmounts(getPage('scoring', 'limits').picture)).toEqual(expected);
  });

  it('accepts the points of 2 han 30 fu in its question', () => {
    const points = calculateRonPoints({ han: 2, fu: 30 });

    expect(getCorrectOption('scoring').label.en).toBe(formatPoints(points));
  });
});

describe('findNextLesson', () => {
  it('skips a completed lesson', () => {
    expect(findNextLesson(['calls'], 'rounds').id).toBe('dora');
  });

  it('wraps around to the first lesson', () => {
    expect(findNextLesson([], 'scoring').id).toBe('winningShape');
  });

  it('never returns the current lesson', () => {
    expect(findNextLesson(['winningShape', 'rounds', 'calls', 'scoring'], 'dora')).toBeUndefined();
  });
});
