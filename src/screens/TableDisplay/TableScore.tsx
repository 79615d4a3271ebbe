import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../components/ui/Card/Card';
import Glow from '../../components/ui/Glow/Glow';
import { formatPoints } from '../../localization/formatPoints';
import { formatHandValue, listLabeledPayments } from '../../localization/scoreLabels';
import type { WinResult } from '../../scoring/resultTypes';
import type { WinContext } from '../../scoring/types';
import { colors } from '../../styles/theme';
import { calculateTableLayout } from './tableLayout';
import styles from './TableScore.style';
import TableText from './TableText';

interface TableScoreProps {
  result: WinResult;
  context: WinContext;
  /** The size of the safe area. */
  width: number;
  height: number;
}

function formatBonuses({ honba, riichiSticks }: WinContext, t: TFunction): string {
  const bonuses = [
    honba > 0 && t('result.table.honba', { honba }),
    riichiSticks > 0 && t('result.table.riichiSticks', { count: riichiSticks }),
  ].filter(Boolean);
  return t('result.table.bonuses', { bonuses: bonuses.join(t('result.table.bonusSeparator')) });
}

export default function TableScore({
  result,
  context,
  width,
  height,
}: TableScoreProps): ReactElement {
  const { t } = useTranslation();
  const payments = listLabeledPayments(result, t);
  const totalText = formatPoints(result.total);
  const hasBonuses = result.total > result.points;
  // A card for a payment that equals the total would repeat the figure.
  const isSinglePayment = payments[0].amount === result.total;
  const cardPayments = isSinglePayment ? [] : payments;
  const layout = calculateTableLayout({
    width,
    height,
    totalText,
    paymentTexts: cardPayments.map(({ amount }) => formatPoints(amount)),
    labelCount: isSinglePayment ? 2 : 1,
    captionCount: hasBonuses ? 2 : 1,
  });

  return (
    <View style={{ width: layout.contentWidth }}>
      <TableText role="heading" variant="heading" size={layout.label}>
        {formatHandValue(result, t)}
      </TableText>
      <View style={styles.total}>
        <Glow width={layout.contentWidth} height={1.5 * layout.total.lineHeight} />
        <TableText variant="score" color={colors.accent} size={layout.total}>
          {totalText}
        </TableText>
      </View>
      {isSinglePayment && (
        <TableText variant="heading" size={layout.label}>
          {payments[0].label}
        </TableText>
      )}
      {hasBonuses && <TableText size={layout.caption}>{formatBonuses(context, t)}</TableText>}
      <View style={[styles.cards, layout.isLandscape && styles.landscapeCards]}>
        {cardPayments.map(({ payer, label, amount }) => (
          <Card
            key={payer}
            accessible
            style={[styles.card, layout.isLandscape && styles.landscapeCard]}
          >
            <TableText variant="heading" size={layout.label}>
              {label}
            </TableText>
            <TableText variant="score" size={layout.payment}>
              {formatPoints(amount)}
            </TableText>
          </Card>
        ))}
      </View>
      <TableText color={colors.textSecondary} size={layout.caption}>
        {t('result.table.closeHint')}
      </TableText>
    </View>
  );
}
