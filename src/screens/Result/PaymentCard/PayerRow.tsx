import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PointStick from '../../../components/mahjong/PointStick/PointStick';
import TermText from '../../../components/mahjong/TermText/TermText';
import AppText from '../../../components/ui/AppText/AppText';
import { formatPoints } from '../../../localization/formatPoints';
import type { LabeledPayment } from '../../../localization/scoreLabels';
import { STICK_VALUES } from '../../../scoring/sticks';
import { colors } from '../../../styles/theme';
import styles from './PayerRow.style';

interface PayerRowProps {
  payment: LabeledPayment;
  honba: number;
}

export default function PayerRow({ payment, honba }: PayerRowProps): ReactElement {
  const { t } = useTranslation();
  const { label, sticks, honbaBonus, easierPayment } = payment;
  const amount = formatPoints(payment.amount);

  return (
    <View style={styles.row}>
      <View accessible role="heading" style={styles.header}>
        <AppText variant="heading" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="figure" color={colors.accent}>
          {amount}
        </AppText>
      </View>
      <View style={styles.sticks}>
        {STICK_VALUES.filter(value => sticks[value] > 0).map(value => (
          <View
            key={value}
            accessible
            role="img"
            aria-label={t('result.payments.stickDescription', {
              count: sticks[value],
              value: formatPoints(value),
            })}
            style={styles.stick}
          >
            <PointStick value={value} />
            <AppText variant="caption" color={colors.textSecondary} isLatin>
              {formatPoints(value)}
              <AppText variant="captionStrong" isLatin>
                {t('result.payments.stickCount', { stickCount: sticks[value] })}
              </AppText>
            </AppText>
          </View>
        ))}
      </View>
      {honbaBonus > 0 && (
        <TermText variant="caption" color={colors.textSecondary}>
          {t('result.payments.honba', { honba, points: formatPoints(honbaBonus) })}
        </TermText>
      )}
      {easierPayment && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('result.payments.easier', {
            amount: formatPoints(easierPayment.amount),
            change: formatPoints(easierPayment.change),
          })}
        </AppText>
      )}
    </View>
  );
}
