import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import Card from '../../../components/ui/Card/Card';
import type { RuleSettings } from '../../../scoring/types';
import { colors } from '../../../styles/theme';

interface RulesNoteProps {
  rules: RuleSettings;
  onOpenSettings(): void;
}

export default function RulesNote({ rules, onOpenSettings }: RulesNoteProps): ReactElement {
  const { t } = useTranslation();
  const playerRule = rules.players === 4 ? 'fourPlayers' : rules.sanmaTsumo;
  const kiriageRule = rules.kiriageMangan ? 'kiriageOn' : 'kiriageOff';

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('learn.scoreTable.rules.title')}
      </AppText>
      <View>
        {([playerRule, kiriageRule] as const).map(rule => (
          <TermText key={rule} variant="caption" color={colors.textSecondary}>
            {t(`learn.scoreTable.rules.${rule}`)}
          </TermText>
        ))}
      </View>
      <Button
        label={t('learn.scoreTable.rules.change')}
        variant="secondary"
        isCompact
        onPress={onOpenSettings}
      />
    </Card>
  );
}
