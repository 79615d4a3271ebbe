import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '../../../components/ui/Button/Button';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { ResultParams } from '../../../navigation/routes';
import type { WinResult } from '../../../scoring/resultTypes';
import type { HandActions } from '../useHandActions';
import EditHandButton from './EditHandButton';
import styles from './ResultFooter.style';
import SaveButton from './SaveButton';

/** In dp at a font scale of 1. In a narrower footer, the icon would wrap the Show table label. */
const MIN_WIDTH_WITH_ICON = 316;

interface WinFooterProps {
  params: ResultParams;
  result: WinResult;
  /** Null for an example. */
  actions: HandActions | null;
}

function WinFooter({ params, result, actions }: WinFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const showTableProps = {
    icon: contentWidth >= MIN_WIDTH_WITH_ICON * fontScale ? Maximize : undefined,
    label: t('result.actions.showTable'),
    onPress: () => navigation.navigate('TableDisplay', { result, context: params.context }),
  };

  if (!actions) {
    return (
      <>
        <Button label={t('common.gotIt')} style={styles.main} onPress={navigation.goBack} />
        <Button {...showTableProps} variant="secondary" isCompact />
      </>
    );
  }
  return (
    <>
      <Button {...showTableProps} style={styles.main} />
      <SaveButton params={params} result={result} />
      <EditHandButton onPress={actions.editHand} />
    </>
  );
}

export default memo(WinFooter);
