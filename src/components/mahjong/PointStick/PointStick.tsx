import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { INK_COLORS, TILE_COLORS } from '../../../assets/tiles/tileArt';

const VIEW_BOX = { width: 120, height: 22 };
const { red, navy } = INK_COLORS;

/** `x` and `y` are relative to the centre of the stick. */
type Dot = [x: number, y: number, radius: number, color: string];

const FIVE_RED_DOTS: Dot[] = [
  [0, 0, 4.4, red],
  [-10, -4.5, 2.4, red],
  [-10, 4.5, 2.4, red],
  [10, -4.5, 2.4, red],
  [10, 4.5, 2.4, red],
];

const DOTS = {
  10000: [...FIVE_RED_DOTS, ...[-40, -27, 27, 40].map((x): Dot => [x, 0, 2.8, navy])],
  5000: FIVE_RED_DOTS,
  1000: [[0, 0, 5, red]],
  100: [-12, -4, 4, 12].flatMap(x => [-4, 4].map((y): Dot => [x, y, 2.4, navy])),
} satisfies Record<number, Dot[]>;

interface PointStickProps {
  value: keyof typeof DOTS;
  width?: number;
}

/** Decorative: the text beside it states the value. */
export default function PointStick({ value, width = 62 }: PointStickProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Rect {...VIEW_BOX} rx={8} fill={TILE_COLORS.face} />
        {DOTS[value].map(([x, y, radius, color], index) => (
          <Circle
            key={index}
            cx={VIEW_BOX.width / 2 + x}
            cy={VIEW_BOX.height / 2 + y}
            r={radius}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}
