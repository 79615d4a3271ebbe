import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../components/ui/IconButton/IconButton';
import Screen from '../../components/ui/Screen/Screen';
import { useSpringValue } from '../../hooks/useSpringValue';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import styles from './TableDisplay.style';
import TableScore from './TableScore';

export default function TableDisplay({
  route,
  navigation,
}: RouteProps<'TableDisplay'>): ReactElement {
  const { t } = useTranslation();
  const { keepAwake } = useServices();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isRotated, setIsRotated] = useState(false);
  const rotate = useSpringValue(isRotated ? 1 : 0).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '180deg'],
  });

  useEffect(() => {
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake]);

  return (
    <Screen isFullWidth>
      {/* Not an accessibility element, so that a screen reader reaches each figure inside it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.closeArea, { paddingBottom: bottom }]}
        onPress={() => navigation.goBack()}
      >
        <Animated.View style={{ transform: [{ rotate }] }}>
          <TableScore
            {...route.params}
            width={width - left - right}
            height={height - top - bottom}
          />
        </Animated.View>
      </Pressable>
      <IconButton
        icon={X}
        label={t('common.close')}
        style={[styles.cornerButton, styles.closeButton]}
        onPress={navigation.goBack}
      />
      <IconButton
        icon={RotateCw}
        label={t('result.table.rotate')}
        role="switch"
        aria-checked={isRotated}
        style={[styles.cornerButton, styles.rotateButton]}
        onPress={() => setIsRotated(!isRotated)}
      />
    </Screen>
  );
}
