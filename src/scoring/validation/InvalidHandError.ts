import type { InputProblem } from './problemTypes';

function describeProblem(problem: InputProblem): string {
  switch (problem.id) {
    case 'invalidValue': {
      const { parameter, value, expected } = problem;
      const valueText = typeof value === 'number' ? value : JSON.stringify(value);
      return `${parameter} is ${valueText}; expected ${expected}`;
    }
    case 'tooManyCopies':
      return `hand and indicators have more than 4 copies of ${problem.code}`;
    case 'tooManyPlainFives':
      return `hand and indicators have 4 plain ${problem.code}; expected at most 3 with redDora`;
    case 'tooManyRedFives':
      return `hand and indicators have more than 1 red ${problem.code}`;
    case 'redFiveDisabled':
      return `a red ${problem.code} requires redDora`;
    case 'tileNotInPlay':
      return `${problem.code} requires players 4`;
    case 'malformedMeld':
      return `the tiles of melds[${problem.meldIndex}] do not match its type`;
    case 'chiWithThreePlayers':
      return `melds[${problem.meldIndex}] is a chi, which requires players 4`;
    case 'northExtractionDisabled':
      return `northCount ${problem.count} requires players 3 and northDora`;
    case 'tooManyDoraIndicators':
      return `doraIndicators has ${problem.count} tiles; expected at most ${problem.maxCount}`;
    case 'tooManyUraIndicators':
      return `uraIndicators has ${problem.count} tiles; expected at most ${problem.maxCount}`;
    case 'missingTiles':
      return `the tile count of hand is ${problem.count} below 14 plus the number of kans`;
    case 'extraTiles':
      return `the tile count of hand is ${problem.count} above 14 plus the number of kans`;
    case 'missingWinTile':
      return 'winTile is null';
    case 'noWinningShape':
      return `the tiles of hand at indexes ${problem.tileIdx.join(', ')} fit no set`;
    default:
      return problem.requirement;
  }
}

export class InvalidHandError extends Error {
  readonly problems: InputProblem[];

  constructor(problems: InputProblem[]) {
    super(problems.map(problem => `${problem.id}: ${describeProblem(problem)}`).join('\n'));
    this.name = 'InvalidHandError';
    this.problems = problems;
  }
}
