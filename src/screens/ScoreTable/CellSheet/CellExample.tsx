import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ExampleHand from '../../../components/mahjong/ExampleHand/ExampleHand';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { scoreExample, type Example } from '../../../data/example';
import { getYakuEntry } from '../../../data/yaku';
import { formatPoints } from '../../../localization/formatPoints';
import { formatYakuHan } from '../../../localization/formatYakuHan';
import { useLanguage } from '../../../localization/LanguageContext';
import { listLabeledPayments } from '../../../localization/scoreLabels';
import { colors } from '../../../styles/theme';
import styles from './CellExample.style';

interface CellExampleProps {
  example: Example;
}

export default function CellExample({ example }: CellExampleProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const result = scoreExample(example);
  // The non-dealer comes first, as in the cell.
  const payments = listLabeledPayments(result, t).reverse();

  return (
    <>
      <View style={styles.payments}>
        {payments.map(({ payer, label, amount }) => (
          <View key={payer} accessible style={styles.payment}>
            <AppText variant="caption" color={colors.textSecondary} isCentered>
              {label}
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
          {result.yaku.map(({ id, han }, index) => (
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
