import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/ui/Button/Button';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import type { Paging } from '../Pager/paging';
import styles from './LessonFooter.style';

export interface FooterAction {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

interface LessonFooterProps extends Paging {
  action: FooterAction;
}

export default function LessonFooter({
  pageIndex,
  pageCount,
  onChangePage,
  action,
}: LessonFooterProps): ReactElement {
  const { t } = useTranslation();
  const pagePosition = t('learn.lesson.pagePosition', { pageNumber: pageIndex + 1, pageCount });
  useVoiceOverAnnouncement(pagePosition);

  return (
    <View style={styles.footer}>
      <View accessible role="img" aria-label={pagePosition} aria-live="polite" style={styles.dots}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index <= pageIndex && styles.reachedDot,
              index === pageIndex && styles.currentDot,
            ]}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        {pageIndex > 0 && (
          <Button
            label={t('learn.lesson.previous')}
            aria-label={t('learn.lesson.previousPage')}
            variant="secondary"
            style={styles.previousButton}
            onPress={() => onChangePage(pageIndex - 1)}
          />
        )}
        <Button {...action} style={styles.actionButton} />
      </View>
    </View>
  );
}
