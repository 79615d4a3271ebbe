import { scoreNotation, scoreWin } from '../../dev/hands/scoreNotation';

describe('faults known from other scorers', () => {
  it('itemizes the decomposition with the most unrounded fu', () => {
    const result = scoreWin('234m 1112356777s +4s', { winType: 'tsumo' });

    expect(result).toMatchObject({ han: 1, fu: 30, points: 1100 });
    expect(result.fuItems).toContainEqual(
      expect.objectContaining({ id: 'triplet', code: '1s', fu: 8 }),
    );
  });

  it('does not count dora or a red five as a yaku', () => {
    const result = scoreNotation('13m 234p 340678s SS +2m', { seatWind: 'W', dora: '1m' });

    expect(result).toMatchObject({ valid: false, uncountedDoraHan: 2 });
  });

  it('counts a red five as one han', () => {
    const result = scoreWin('22444m 333067p 44s +4s', { riichi: 'double' });

    expect(result).toMatchObject({ doraHan: 1, han: 4, fu: 40, points: 8000 });
  });

  it('pays 26 or more han as one counted yakuman', () => {
    const result = scoreWin('4446667788m kan_closed:2222m +7m', {
      riichi: 'riichi',
      dora: '1m 1m',
      ura: '1m 1m',
    });

    expect(result).toMatchObject({ doraHan: 16, han: 28, fu: 60, points: 32000 });
  });

  it('gives 2 tsumo fu to an open hand of sequences', () => {
    const result = scoreWin('456p 67823s 55p chi:234m +4s', { winType: 'tsumo' });

    expect(result).toMatchObject({ han: 1, fu: 30, points: 1100 });
    expect(result.fuItems).toContainEqual(expect.objectContaining({ id: 'tsumo', fu: 2 }));
  });

  it('pays tenhou at the dealer rate', () => {
    const result = scoreWin('123m 456p 78924s 55p +3s', {
      winType: 'tsumo',
      seatWind: 'E',
      firstDraw: true,
    });

    expect(result).toMatchObject({ yakumanCount: 1, points: 48000 });
  });

  it('adds 2 fu for an edge wait', () => {
    const result = scoreWin('999m 456p 67812s 22p +3s', { winType: 'tsumo' });

    expect(result).toMatchObject({ han: 1, fu: 40, points: 1500 });
  });

  it('gives a closed honor kan 32 fu', () => {
    const result = scoreWin('234m 345p 2267s kan_closed:NNNN +8s', {
      riichi: 'riichi',
      dora: '1s 9m',
    });

    expect(result).toMatchObject({ doraHan: 2, han: 3, fu: 70, points: 8000 });
    expect(result.fuItems).toContainEqual(expect.objectContaining({ id: 'kan', fu: 32 }));
  });

  it('allows riichi after a closed kan', () => {
    const result = scoreWin('234m 345p 2267s kan_closed:9999p +8s', { riichi: 'riichi' });

    expect(result).toMatchObject({ han: 1, fu: 70, points: 2300 });
  });

  it('counts the North seat wind beside a dragon triplet', () => {
    const result = scoreWin('234m 2267s pon:NNN pon:GGG +8s', { seatWind: 'N' });

    expect(result).toMatchObject({ han: 2, fu: 30, points: 2000 });
  });

  it('combines ippatsu with chankan', () => {
    const result = scoreWin('123567m 345p 2267s +8s', {
      riichi: 'riichi',
      ippatsu: true,
      chankan: true,
    });

    expect(result).toMatchObject({ han: 4, fu: 30, points: 7700 });
  });

  it('adds kokushi and tenhou', () => {
    const result = scoreWin('19m 19p 19s E S W N Wh GG +R', {
      winType: 'tsumo',
      seatWind: 'E',
      firstDraw: true,
    });

    expect(result).toMatchObject({ yakumanCount: 2, points: 96000 });
  });

  it('treats 78 won on 9 as a two-sided wait', () => {
    const result = scoreWin('123567m 345p 2278s +9s', { riichi: 'riichi' });

    expect(result).toMatchObject({ han: 2, fu: 30, points: 2000 });
  });

  it('prefers ryanpeikou to seven pairs', () => {
    const result = scoreWin('223344m 223344p 5s +5s');

    expect(result).toMatchObject({ han: 4, fu: 40, points: 8000 });
  });

  it('does not add riichi to double riichi', () => {
    const result = scoreWin('123m 456p 78924s 99p +3s', { riichi: 'double' });

    expect(result).toMatchObject({ han: 2, fu: 40, points: 2600 });
  });

  it('counts extracted Norths again for a West indicator', () => {
    const result = scoreWin('123567p 3452267s +8s', {
      riichi: 'riichi',
      dora: 'W',
      northCount: 2,
      rules: { players: 3 },
    });

    expect(result).toMatchObject({ doraHan: 4, han: 6, fu: 30, points: 12000 });
  });

  it('selects 9m with a 1m indicator in three-player play', () => {
    const result = scoreWin('999m 567p 3452267s +8s', {
      riichi: 'riichi',
      dora: '1m',
      rules: { players: 3 },
    });

    expect(result).toMatchObject({ doraHan: 3, han: 4, fu: 40, points: 8000 });
  });
});
