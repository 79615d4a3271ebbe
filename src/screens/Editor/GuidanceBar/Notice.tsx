import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import Card from '../../../components/ui/Card/Card';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { colors } from '../../../styles/theme';
import type { Tone } from '../../../styles/tones';
import styles from './GuidanceBar.style';

interface NoticeProps {
  tone: Tone;
  /** `title` and `message` may contain term markup. */
  title?: string;
  message?: string;
  /** Shown beside the text. */
  accessory?: ReactNode;
  /** A row of buttons below the text. */
  children?: ReactNode;
}

export default function Notice({
  tone,
  title,
  message,
  accessory,
  children,
}: NoticeProps): ReactElement {
  const { isCompactHeight } = useScreenLayout();
  useVoiceOverAnnouncement(title ?? message ?? '', { isAnnouncedOnMount: true });

  return (
    <Card tone={tone} style={isCompactHeight ? styles.compactNotice : styles.notice}>
      <View style={styles.row}>
        <View style={styles.noticeText}>
          {title !== undefined && <TermText variant="bodyStrong">{title}</TermText>}
          {message !== undefined && (
            <TermText variant="caption" color={colors.textSecondary}>
              {message}
            </TermText>
          )}
        </View>
        {accessory}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}
