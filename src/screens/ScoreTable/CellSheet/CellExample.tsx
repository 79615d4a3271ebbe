import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ExampleHand from '../../../components/mahjong/ExampleHand/ExampleHand';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { listExampleYaku, type Example } from '../../../data/example';
import { getYakuEntry } from '../../../data/yaku';
import { formatPoints } from '../../../localization/formatPoints';
import { formatYakuHan } from '../../../localization/formatYakuHan';
import { useLanguage } from '../../../localization/LanguageContext';
import type { Payment } from '../../../scoring/resultTypes';
import { colors } from '../../../styles/theme';
import { listDistinctPayments } from '../cellLabels';
import styles from './CellExample.style';

interface CellExampleProps {
  example: Example;
  payments: readonly Payment[];
}

export default function CellExample({ example, payments }: CellExampleProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <>
      <View style={styles.payments}>
        {listDistinctPayments(payments).map(({ payer, amount }) => (
          <View key={payer} accessible style={styles.payment}>
            <AppText variant="caption" color={colors.textSecondary} isCentered>
              {t(`learn.scoreTable.payers.${payer}`)}
            </AppText>
            <AppText variant="display" color={colors.accent} isLatin>
              {formatPoints(amount)}
            </AppText>
          </View>
        ))}
      </View>
      <Card>
        <ExampleHand example={example} />
        <View style={styles.yakuList}>
          {listExampleYaku(example).map(({ id, han }, index) => (
            <View key={index} accessible style={styles.yaku}>
              <AppText variant="bodyStrong">{getYakuEntry(id).text[language].name}</AppText>
              <AppText variant="captionStrong" color={colors.accent}>
                {formatYakuHan(han, t)}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}
