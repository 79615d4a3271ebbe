import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import Icon from '../../../components/ui/Icon/Icon';
import { colors } from '../../../styles/theme';
import styles from './StatusCard.style';

const SPINNER = <ActivityIndicator color={colors.accent} aria-hidden />;
const WARNING_ICON = <Icon icon={CircleAlert} color={colors.warning} />;
const STATUS_ICONS = {
  capturing: SPINNER,
  reading: SPINNER,
  deliveringBonus: SPINNER,
  bonusAdded: <Icon icon={CircleCheck} color={colors.valid} />,
  undeliveredBonus: WARNING_ICON,
  noScans: WARNING_ICON,
  noScansOrAds: WARNING_ICON,
};

export type ScanStatus = keyof typeof STATUS_ICONS;

interface StatusCardProps {
  status: ScanStatus;
  onCancel?(): void;
}

export default function StatusCard({ status, onCancel }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`scan.status.${status}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <FadeIn style={styles.card}>
      {STATUS_ICONS[status]}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`scan.status.${status}.message`)}
        </AppText>
      </View>
      {onCancel && (
        <Button label={t('common.cancel')} variant="secondary" isCompact onPress={onCancel} />
      )}
    </FadeIn>
  );
}
