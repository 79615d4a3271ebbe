import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TermText from '../../../components/mahjong/TermText/TermText';
import ThreePlayerPill from '../../../components/mahjong/ThreePlayerPill/ThreePlayerPill';
import Button from '../../../components/ui/Button/Button';
import Card from '../../../components/ui/Card/Card';
import IconBadge from '../../../components/ui/IconBadge/IconBadge';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useLanguage } from '../../../localization/LanguageContext';
import type { ResultParams } from '../../../navigation/routes';
import type { NoYakuResult } from '../../../scoring/resultTypes';
import SituationText from '../SituationText';
import { describeNoYakuReason } from './noYakuText';
import styles from './ReasonCard.style';

interface ReasonCardProps {
  params: ResultParams;
  result: NoYakuResult;
}

function ReasonCard({ params, result }: ReasonCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { isCompactHeight } = useScreenLayout();
  // Only a draft follows the settings; an example carries its own rules.
  const hasSettingsLink =
    result.noYakuReason.id === 'openTanyaoDisabled' && params.origin === 'draft';

  return (
    <Card tone="warning" style={styles.card}>
      {!isCompactHeight && <IconBadge icon={Lightbulb} />}
      <TermText role="heading" variant="title" isCentered>
        {t('result.noYaku.title')}
      </TermText>
      <TermText isCentered>{describeNoYakuReason(result, t, language)}</TermText>
      <SituationText input={params} />
      {params.rules.players === 3 && <ThreePlayerPill />}
      {hasSettingsLink && (
        <Button
          variant="secondary"
          isCompact
          icon={SettingsIcon}
          label={t('result.actions.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </Card>
  );
}

export default memo(ReasonCard);
