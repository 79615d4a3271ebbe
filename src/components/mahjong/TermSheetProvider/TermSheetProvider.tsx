import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { getTerm, type TermId } from '../../../data/terms';
import Button from '../../ui/Button/Button';
import Sheet from '../../ui/Sheet/Sheet';
import TermDefinition from '../TermDefinition/TermDefinition';
import { TermLinkContext } from '../TermText/TermLinkContext';
import styles from './TermSheetProvider.style';

/**
 * Explains the term links below it in a sheet. Content with links inside another modal needs its
 * own provider, because iOS presents a nested modal but not a sibling one.
 */
export default function TermSheetProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [termId, setTermId] = useState<TermId | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openTerm = useCallback((openedTermId: TermId) => {
    Keyboard.dismiss();
    setTermId(openedTermId);
    setIsVisible(true);
  }, []);
  const closeSheet = useCallback(() => setIsVisible(false), []);

  return (
    <TermLinkContext value={openTerm}>
      {children}
      {termId && (
        <Sheet isVisible={isVisible} onClose={closeSheet}>
          <View style={styles.definition}>
            <TermDefinition term={getTerm(termId)} />
          </View>
          <Button label={t('common.gotIt')} variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </TermLinkContext>
  );
}
