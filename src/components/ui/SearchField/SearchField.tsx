import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useLanguage } from '../../../localization/LanguageContext';
import { colors } from '../../../styles/theme';
import { MAX_FONT_SCALE } from '../../../styles/typography';
import Icon from '../Icon/Icon';
import IconButton from '../IconButton/IconButton';
import styles from './SearchField.style';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  ref: Ref<TextInput>;
  /** The placeholder and the accessible name. */
  label: string;
  hasText: boolean;
  onChangeText(text: string): void;
  onClear(): void;
}

/** The input is uncontrolled, because writing `value` back can end an IME composition. */
export default function SearchField({
  ref,
  label,
  hasText,
  onChangeText,
  onClear,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.selectedBorder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          language === 'en' && styles.latinInput,
          isFocused && styles.focusedInput,
        ]}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={20} color={colors.textSecondary} />
      </View>
      {hasText && (
        <IconButton
          icon={X}
          label={t('learn.search.clear')}
          style={styles.clearButton}
          onPress={onClear}
        />
      )}
    </View>
  );
}
