import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import Icon from '../../../components/ui/Icon/Icon';
import styles from './QuestionCard.style';

interface ExpanderRowProps {
  isExpanded: boolean;
  onPress(): void;
  children: ReactNode;
}

export default function ExpanderRow({
  isExpanded,
  onPress,
  children,
}: ExpanderRowProps): ReactElement {
  return (
    <AppPressable aria-expanded={isExpanded} style={styles.expanderRow} onPress={onPress}>
      {children}
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
    </AppPressable>
  );
}
