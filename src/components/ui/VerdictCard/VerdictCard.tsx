import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { tones } from '../../../styles/tones';
import AppText from '../AppText/AppText';
import Card from '../Card/Card';
import Icon from '../Icon/Icon';
import styles from './VerdictCard.style';

const VERDICT_ICONS = { valid: CircleCheck, invalid: CircleX };

interface VerdictCardProps {
  verdict: keyof typeof VERDICT_ICONS;
  title: string;
  /** Shown at the end of the title row. */
  badge?: ReactNode;
  children: ReactNode;
}

export default function VerdictCard({
  verdict,
  title,
  badge,
  children,
}: VerdictCardProps): ReactElement {
  const { foreground } = tones[verdict];

  return (
    <Card tone={verdict} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon icon={VERDICT_ICONS[verdict]} color={foreground} />
        <AppText role="heading" variant="heading" color={foreground} style={styles.title}>
          {title}
        </AppText>
        {badge}
      </View>
      {children}
    </Card>
  );
}
