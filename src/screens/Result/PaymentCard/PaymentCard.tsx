import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { formatPoints } from '../../../localization/formatPoints';
import { listLabeledPayments } from '../../../localization/scoreLabels';
import type { WinResult } from '../../../scoring/resultTypes';
import type { WinContext } from '../../../scoring/types';
import { colors } from '../../../styles/theme';
import PayerRow from './PayerRow';
import styles from './PaymentCard.style';

interface PaymentCardProps {
  result: WinResult;
  context: WinContext;
}

function PaymentCard({ result, context: { honba, riichiSticks } }: PaymentCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      {listLabeledPayments(result, t).map((payment, index) => (
        <Fragment key={payment.payer}>
          {index > 0 && <View style={styles.divider} />}
          <PayerRow payment={payment} honba={honba} />
        </Fragment>
      ))}
      {result.total > result.points && (
        <>
          <View style={styles.divider} />
          <View style={styles.totalRow}>
            <TermText variant="caption" color={colors.textSecondary} style={styles.totalLabel}>
              {riichiSticks > 0
                ? t('result.payments.riichiSticks', { count: riichiSticks })
                : t('result.payments.withHonba')}
            </TermText>
            <AppText variant="bodyStrong">
              {t('result.payments.total', { points: formatPoints(result.total) })}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
}

export default memo(PaymentCard);
