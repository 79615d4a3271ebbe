import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PointStick from '../../../components/mahjong/PointStick/PointStick';
import AppText from '../../../components/ui/AppText/AppText';
import type { LessonPayment } from '../../../data/lessons';
import { formatPoints } from '../../../localization/formatPoints';
import { useLanguage } from '../../../localization/LanguageContext';
import { splitIntoSticks, STICK_VALUES } from '../../../scoring/sticks';
import { colors } from '../../../styles/theme';
import { fitStickWidth, type PictureSize } from './pictureLayout';
import styles from './SticksPicture.style';

const LARGE_AMOUNT_MIN_STICK_WIDTH = 115;

interface SticksPictureProps {
  payments: readonly LessonPayment[];
  size: PictureSize;
}

export default function SticksPicture({ payments, size }: SticksPictureProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const stickWidth = fitStickWidth(payments, size);
  const amountVariant = stickWidth >= LARGE_AMOUNT_MIN_STICK_WIDTH ? 'display' : 'figure';

  return (
    <View style={styles.payments}>
      {payments.map(({ amount, label }) => {
        const sticks = splitIntoSticks(amount);
        return (
          <View key={amount} style={styles.payment}>
            <View>
              <AppText variant="captionStrong" isCentered>
                {label[language]}
              </AppText>
              <AppText variant={amountVariant} color={colors.accent} isCentered isLatin>
                {formatPoints(amount)}
              </AppText>
            </View>
            {STICK_VALUES.filter(value => sticks[value] > 0).map(value => (
              <View key={value} style={styles.stack}>
                {Array.from({ length: sticks[value] }, (_, index) => (
                  <PointStick key={index} value={value} width={stickWidth} />
                ))}
                <AppText variant="caption" color={colors.textSecondary}>
                  {t('learn.lesson.stickCount', {
                    value: formatPoints(value),
                    stickCount: sticks[value],
                  })}
                </AppText>
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}
