import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button/Button';
import type { HandActions } from '../useHandActions';
import EditHandButton from './EditHandButton';
import styles from './ResultFooter.style';

interface NoYakuFooterProps {
  /** Null for an example. */
  actions: HandActions | null;
}

export default function NoYakuFooter({ actions }: NoYakuFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!actions) {
    return <Button label={t('common.gotIt')} style={styles.main} onPress={navigation.goBack} />;
  }
  return (
    <>
      <Button
        label={t('result.actions.changeAnswers')}
        style={styles.main}
        onPress={actions.changeAnswers}
      />
      <EditHandButton onPress={actions.editHand} />
    </>
  );
}
