import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import Card from '../../../components/ui/Card/Card';
import Icon from '../../../components/ui/Icon/Icon';
import IconBadge from '../../../components/ui/IconBadge/IconBadge';
import Pill from '../../../components/ui/Pill/Pill';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { colors } from '../../../styles/theme';
import styles from './SheetMessage.style';

interface SheetMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  warning?: string;
  /** The pill above the buttons. */
  status: string;
  /** The button above Pick tiles. */
  action: ReactNode;
  isPickTilesMainAction?: boolean;
  onPickTiles(): void;
}

/** In landscape the buttons are beside the text, so that the sheet needs no scrolling. */
export default function SheetMessage({
  icon,
  title,
  message,
  warning,
  status,
  action,
  isPickTilesMainAction = false,
  onPickTiles,
}: SheetMessageProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useScreenLayout();
  const columnStyle = isLandscape && styles.landscapeColumn;

  return (
    <>
      {warning !== undefined && (
        <Card tone="warning" role="alert" style={styles.warning}>
          <Icon icon={CircleAlert} size={20} color={colors.warning} />
          <AppText variant="captionStrong" style={styles.warningText}>
            {warning}
          </AppText>
        </Card>
      )}
      <View style={[styles.columns, isLandscape && styles.landscapeColumns]}>
        <View style={[styles.text, columnStyle]}>
          <IconBadge icon={icon} />
          <AppText role="heading" variant="title" isCentered style={styles.title}>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} isCentered>
            {message}
          </AppText>
        </View>
        <View style={[styles.actions, columnStyle]}>
          <Pill label={status} tone="accent" style={styles.status} />
          {action}
          <Button
            label={t('common.pickTiles')}
            variant={isPickTilesMainAction ? 'action' : 'secondary'}
            onPress={onPickTiles}
          />
        </View>
      </View>
    </>
  );
}
