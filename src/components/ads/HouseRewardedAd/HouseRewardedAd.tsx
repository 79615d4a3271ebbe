import Gift from 'lucide-react-native/icons/gift';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { useIsForeground } from '../../../hooks/useIsForeground';
import { BONUS_SCANS_PER_AD } from '../../../protocol/quota';
import type { RewardedAdOutcome } from '../../../services/Services';
import IconButton from '../../ui/IconButton/IconButton';
import Overlay from '../../ui/Overlay/Overlay';
import Pill from '../../ui/Pill/Pill';
import Screen from '../../ui/Screen/Screen';
import AdTip from './AdTip';
import CountdownRing from './CountdownRing';
import styles from './HouseRewardedAd.style';
import { useCountdown } from './useCountdown';

const DURATION_SECONDS = 15;

interface HouseRewardedAdProps {
  /** Called once the ad has left the screen. */
  onEnd(outcome: RewardedAdOutcome): void;
}

/** A full-screen tip that closes itself when its countdown ends. */
export default function HouseRewardedAd({ onEnd }: HouseRewardedAdProps): ReactElement {
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const [isClosed, setIsClosed] = useState(false);
  const remainingSeconds = useCountdown(DURATION_SECONDS, isForeground && !isClosed);
  const isFinished = remainingSeconds === 0;
  const closeAd = (): void => setIsClosed(true);

  function renderContent(progress: Animated.Value): ReactNode {
    return (
      <Animated.View style={[styles.ad, { opacity: progress }]}>
        <Screen isFullWidth>
          <View style={styles.header}>
            <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={DURATION_SECONDS} />
            <Pill
              icon={Gift}
              tone="accent"
              label={t('ads.rewarded.reward', { scanCount: BONUS_SCANS_PER_AD })}
              style={styles.reward}
            />
            <IconButton
              icon={X}
              label={t('ads.rewarded.close')}
              style={styles.closeButton}
              onPress={closeAd}
            />
          </View>
          <AdTip />
        </Screen>
      </Animated.View>
    );
  }

  return (
    <Overlay
      isVisible={!isClosed && !isFinished}
      onClose={closeAd}
      onDismissed={() => onEnd(isFinished ? 'finished' : 'dismissed')}
      renderContent={renderContent}
    />
  );
}
