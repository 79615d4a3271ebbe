import type { ReactElement } from 'react';

import AppText, { type AppTextProps } from '../../components/ui/AppText/AppText';
import type { TextSize } from './tableLayout';

interface TableTextProps extends Omit<AppTextProps, 'style'> {
  size: TextSize;
}

/** Ignores the system font scale, because `size` is already the largest that fits. */
export default function TableText({ size, ...textProps }: TableTextProps): ReactElement {
  return <AppText allowFontScaling={false} isCentered style={size} {...textProps} />;
}
