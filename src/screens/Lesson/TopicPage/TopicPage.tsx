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
const SIDE_PICTURE_SIZE = { width: 300, height: 160 };
const MIN_SIDE_BY_SIDE_WIDTH = 520;

interface TopicPageProps {
  page: LessonPage;
}

function TopicPage({ page }: TopicPageProps): ReactElement {
  const { title, body } = page.text[useLanguage()];
  const { height } = useWindowDimensions();
  const { contentWidth, isCompactHeight } = useScreenLayout();
  const isSideBySide = isCompactHeight && contentWidth >= MIN_SIDE_BY_SIDE_WIDTH;
  const pictureHeight = isCompactHeight ? COMPACT_PICTURE_HEIGHT : height * PICTURE_HEIGHT_RATIO;
  const pictureSize = isSideBySide ? SIDE_PICTURE_SIZE : { height: pictureHeight };

  return (
    <View style={[styles.page, isSideBySide && styles.sideBySidePage]}>
      <Picture picture={page.picture} {...pictureSize} />
      <View style={[styles.text, isSideBySide && styles.sideText]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <TermText style={!isCompactHeight && styles.largeBody}>{body}</TermText>
      </View>
    </View>
  );
}

export default memo(TopicPage);
