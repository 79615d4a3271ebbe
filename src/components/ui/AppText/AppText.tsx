import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useLanguage } from '../../../localization/LanguageContext';
import { colors } from '../../../styles/theme';
import { MAX_FONT_SCALE, type TextVariant } from '../../../styles/typography';
import styles, { nunitoStyles, systemFontStyles } from './AppText.style';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Keeps Nunito in every language. Defaults to true for the numeric variants. */
  isLatin?: boolean;
}

export default function AppText({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  isLatin = variant === 'score' || variant === 'figure',
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const language = useLanguage();
  const variantStyles = language === 'ja' && !isLatin ? systemFontStyles : nunitoStyles;

  return (
    <Text
      // React Native maps aria-live on View but not on Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}
