import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createRoundedRectPath } from '../../../styles/roundedRectPath';
import { colors } from '../../../styles/theme';
import { getSlotLeft, GUIDE_SLOT_COUNT, type CameraLayout } from '../cameraLayout';

const CORNER_RADIUS_RATIO = 0.36;
const TICK_LENGTH_RATIO = 0.24;
const SURROUND_OPACITY = 0.28;
const DASH_PATTERN = [7, 5];

function createTickPath(layout: CameraLayout): string {
  const { handZone, slotWidth } = layout;
  const length = slotWidth * TICK_LENGTH_RATIO;
  return Array.from({ length: GUIDE_SLOT_COUNT - 1 }, (_, index) => {
    const x = getSlotLeft(layout, index + 1);
    return `M${x} ${handZone.y}v${length}M${x} ${handZone.y + handZone.height}v${-length}`;
  }).join('');
}

/** The 14 slots and both winning zones. The darker surround keeps them visible on a pale table. */
function GuideFrame({ layout }: { layout: CameraLayout }): ReactElement {
  const { previewSize, slotWidth, handZone, drawZone, discardZone } = layout;
  const radius = slotWidth * CORNER_RADIUS_RATIO;
  const previewPath = `M0 0H${previewSize.width}V${previewSize.height}H0Z`;
  const [handPath, drawPath, discardPath] = [handZone, drawZone, discardZone].map(
    zone => `M0 0${createRoundedRectPath(zone, radius)}`,
  );
  const winningPath = drawPath + discardPath;

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg {...previewSize} fill="none">
        <Path
          d={previewPath + handPath + winningPath}
          fill={colors.cameraBackground}
          fillOpacity={SURROUND_OPACITY}
          fillRule="evenodd"
        />
        <Path d={handPath} stroke={colors.text} strokeWidth={2} />
        <Path d={createTickPath(layout)} stroke={colors.slotBorder} strokeWidth={1.5} />
        <Path
          d={winningPath}
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray={DASH_PATTERN}
        />
      </Svg>
    </View>
  );
}

export default memo(GuideFrame);
