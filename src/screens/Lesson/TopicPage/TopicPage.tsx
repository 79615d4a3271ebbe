import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import AppText from '../../../components/ui/AppText/AppText';
import type { LessonPage } from '../../../data/lessons';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useLanguage } from '../../../localization/LanguageContext';
import Picture from '../Picture/Picture';
import styles from './TopicPage.style';

const PICTURE_HEIGHT_RATIO = 0.41;
const COMPACT_PICTURE_HEIGHT = 240;

interface TopicPageProps {
  page: LessonPage;
}

function TopicPage({ page }: TopicPageProps): ReactElement {
  const { title, body } = page.text[useLanguage()];
  const { height } = useWindowDimensions();
  const { isCompactHeight } = useScreenLayout();

  return (
    <View style={styles.page}>
      <Picture
        picture={page.picture}
        height={isCompactHeight ? COMPACT_PICTURE_HEIGHT : height * PICTURE_HEIGHT_RATIO}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <TermText style={!isCompactHeight && styles.largeBody}>{body}</TermText>
      </View>
    </View>
  );
}

export default memo(TopicPage);
