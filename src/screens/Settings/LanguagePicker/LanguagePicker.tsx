import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import Icon from '../../../components/ui/Icon/Icon';
import Sheet from '../../../components/ui/Sheet/Sheet';
import { LANGUAGES, type LanguageSetting } from '../../../localization/languages';
import { useSettingsStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import OptionItem from '../OptionItem/OptionItem';
import LanguageOption from './LanguageOption';
import styles from './LanguagePicker.style';

const LANGUAGE_SETTINGS: readonly LanguageSetting[] = ['system', ...LANGUAGES];

export default function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore(state => state.language);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <OptionItem
        icon={Languages}
        label={t('settings.language.label')}
        accessory={
          <View style={styles.value}>
            <AppText variant="bodyStrong" color={colors.textSecondary} style={styles.valueText}>
              {t(`settings.language.${selectedLanguage}`)}
            </AppText>
            <Icon icon={ChevronRight} size={18} color={colors.textSecondary} />
          </View>
        }
        pressableProps={{ onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet isVisible={isSheetVisible} onClose={closeSheet}>
        <AppText role="heading" variant="title" isCentered>
          {t('settings.language.label')}
        </AppText>
        <View role="radiogroup" aria-label={t('settings.language.label')} style={styles.options}>
          {LANGUAGE_SETTINGS.map(language => (
            <LanguageOption
              key={language}
              language={language}
              isSelected={language === selectedLanguage}
              onPress={() => {
                closeSheet();
                updateSettings({ language });
              }}
            />
          ))}
        </View>
        <Button label={t('common.cancel')} variant="text" isCompact onPress={closeSheet} />
      </Sheet>
    </>
  );
}
