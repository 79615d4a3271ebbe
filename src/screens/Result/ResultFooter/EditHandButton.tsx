import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button/Button';
import styles from './ResultFooter.style';

interface EditHandButtonProps {
  onPress(): void;
}

export default function EditHandButton({ onPress }: EditHandButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      variant="secondary"
      isCompact
      label={t('result.actions.editHand')}
      style={styles.edit}
      onPress={onPress}
    />
  );
}
