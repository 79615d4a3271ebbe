import type { ReactElement } from 'react';

import Button from '../../../components/ui/Button/Button';
import styles from './GuidanceBar.style';

interface NoticeButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  onPress(): void;
}

/** Shares the button row of a Notice with its siblings. */
export default function NoticeButton({
  label,
  variant = 'primary',
  onPress,
}: NoticeButtonProps): ReactElement {
  return (
    <Button label={label} variant={variant} isCompact style={styles.action} onPress={onPress} />
  );
}
