import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button/Button';
import type { ResultParams } from '../../../navigation/routes';
import type { WinResult } from '../../../scoring/resultTypes';
import styles from './ResultFooter.style';
import { useSaveScore } from './useSaveScore';

interface SaveButtonProps {
  params: ResultParams;
  result: WinResult;
}

export default function SaveButton({ params, result }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { status, saveScore } = useSaveScore(params, result);

  return (
    <Button
      variant="secondary"
      isCompact
      label={t(status === 'saved' ? 'result.actions.saved' : 'result.actions.save')}
      disabled={status !== 'unsaved'}
      style={styles.save}
      onPress={saveScore}
    />
  );
}
