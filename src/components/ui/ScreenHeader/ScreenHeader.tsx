import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../AppText/AppText';
import IconButton from '../IconButton/IconButton';
import styles from './ScreenHeader.style';

interface ScreenHeaderProps {
  title: string;
  /** At most two icon buttons, or one short text button. */
  actions?: ReactNode;
}

function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      </View>
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.side, Boolean(actions) && styles.actions]}>{actions}</View>
    </View>
  );
}

export default memo(ScreenHeader);
