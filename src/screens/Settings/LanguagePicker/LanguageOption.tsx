import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import Icon from '../../../components/ui/Icon/Icon';
import { LanguageProvider, useLanguage } from '../../../localization/LanguageContext';
import type { LanguageSetting } from '../../../localization/languages';
import { colors } from '../../../styles/theme';
import styles from './LanguagePicker.style';

interface LanguageOptionProps {
  language: LanguageSetting;
  isSelected: boolean;
  onPress(): void;
}

export default function LanguageOption({
  language,
  isSelected,
  onPress,
}: LanguageOptionProps): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();

  return (
    <AppPressable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card tone={isSelected ? 'accent' : 'neutral'} style={styles.option}>
        {/* Each language's name is set in that language's font. */}
        <LanguageProvider language={language === 'system' ? currentLanguage : language}>
          <AppText variant="heading" style={styles.optionLabel}>
            {t(`settings.language.${language}`)}
          </AppText>
        </LanguageProvider>
        {isSelected && <Icon icon={Check} color={colors.accent} />}
      </Card>
    </AppPressable>
  );
}
