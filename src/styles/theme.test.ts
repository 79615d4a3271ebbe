import { TILE_COLORS } from '../assets/tiles/tileArt';
import { colors, gradients } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map(channel => parseInt(channel, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** `layers` lists colours from the bottom up. */
function calculateLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((lower, upper) =>
      lower.map((value, index) => value + (upper[index] - value) * upper[3]),
    )
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(textColor, backgroundLayers) {
  const luminances = [calculateLuminance([textColor]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const LIGHTEST_SCREEN_COLOR = gradients.screen.stops.at(-1).color;

describe.each([
  [
    'a card',
    [LIGHTEST_SCREEN_COLOR, colors.card],
    ['textSecondary', 'sectionLabel', 'accent', 'termLink', 'valid', 'invalid'],
  ],
  [
    'a selected row of a card',
    [LIGHTEST_SCREEN_COLOR, colors.card, colors.accentTint],
    ['textSecondary', 'accent', 'termLink'],
  ],
  [
    'a control on a card',
    [LIGHTEST_SCREEN_COLOR, colors.card, colors.control],
    ['textSecondary', 'accent'],
  ],
  ['a valid card', [LIGHTEST_SCREEN_COLOR, colors.validTint], ['textSecondary', 'valid']],
  ['an invalid card', [LIGHTEST_SCREEN_COLOR, colors.invalidTint], ['textSecondary', 'invalid']],
  ['a warning card', [LIGHTEST_SCREEN_COLOR, colors.warningTint], ['textSecondary']],
  ['the primary gradient', [gradients.primary.stops[0].color], ['text']],
  ['the action gradient', [gradients.action.stops.at(-1).color], ['onAction']],
  ['a destructive button', [colors.destructive], ['text']],
  ['a camera label over a white table', ['#FFFFFF', colors.cameraScrim], ['text', 'accent']],
])('on %s', (_backgroundName, backgroundLayers, textColorNames) => {
  it.each(textColorNames)('%s has a contrast of at least 4.5:1', colorName => {
    expect(calculateContrastRatio(colors[colorName], backgroundLayers)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

it('gives a tile label a contrast of at least 4.5:1', () => {
  expect(calculateContrastRatio(TILE_COLORS.label, [TILE_COLORS.face])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
