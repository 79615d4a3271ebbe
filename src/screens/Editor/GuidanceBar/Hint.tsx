import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import Icon from '../../../components/ui/Icon/Icon';
import type { HintId } from '../../../editor/guidance';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { colors } from '../../../styles/theme';
import styles from './GuidanceBar.style';

const DEFAULT_ICON = { icon: Sparkles, color: colors.accent };
const WARNING_ICON = { icon: TriangleAlert, color: colors.warning };
const HINT_ICONS: Partial<Record<HintId, ComponentProps<typeof Icon>>> = {
  ready: { icon: CircleCheck, color: colors.valid },
  noWaits: WARNING_ICON,
  uncertain: WARNING_ICON,
};

interface HintProps {
  id: HintId;
}

function Hint({ id }: HintProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useScreenLayout();
  const hint = t(`editor.hints.${id}`);
  useVoiceOverAnnouncement(hint, { isAnnouncedOnMount: true });

  return (
    <View style={styles.hint}>
      <Icon size={18} {...(HINT_ICONS[id] ?? DEFAULT_ICON)} />
      <TermText
        variant={isCompactHeight ? 'caption' : 'body'}
        color={colors.textSecondary}
        style={styles.hintText}
      >
        {hint}
      </TermText>
    </View>
  );
}

export default memo(Hint);
