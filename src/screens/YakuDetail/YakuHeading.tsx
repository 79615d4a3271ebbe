import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../components/ui/AppText/AppText';
import Pill from '../../components/ui/Pill/Pill';
import type { YakuEntry } from '../../data/yaku';
import { formatYakuHan } from '../../localization/formatYakuHan';
import { useLanguage } from '../../localization/LanguageContext';
import { useSettingsStore } from '../../store/StoresContext';
import { colors } from '../../styles/theme';
import styles from './YakuHeading.style';

interface YakuHeadingProps {
  entry: YakuEntry;
}

function formatCallRule(
  { id, closedHan, openHan }: YakuEntry,
  openTanyao: boolean,
  t: TFunction,
): string {
  if (openHan === null) {
    return t('learn.yaku.closedOnly');
  }
  if (id === 'tanyao' && !openTanyao) {
    return t('learn.yaku.closedOnlyByRules');
  }
  return openHan === closedHan
    ? t('learn.yaku.callsAllowed')
    : t('learn.yaku.openHan', { han: openHan });
}

export default function YakuHeading({ entry }: YakuHeadingProps): ReactElement {
  const { t } = useTranslation();
  const openTanyao = useSettingsStore(state => state.rules.openTanyao);
  const { name, plainName } = entry.text[useLanguage()];
  const japaneseNames = [entry.kanji, entry.reading].filter(japaneseName => japaneseName !== name);

  return (
    <View>
      <View style={styles.row}>
        {japaneseNames.map(japaneseName => (
          <AppText
            key={japaneseName}
            variant="caption"
            color={colors.sectionLabel}
            accessibilityLanguage="ja"
          >
            {japaneseName}
          </AppText>
        ))}
      </View>
      <AppText role="heading" variant="display" isCentered>
        {name}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.plainName}>
        {plainName}
      </AppText>
      <View style={styles.row}>
        <Pill tone="accent" label={formatYakuHan(entry.closedHan, t)} />
        <Pill label={formatCallRule(entry, openTanyao, t)} />
        <Pill label={t(`learn.yaku.frequencies.${entry.frequency}`)} />
      </View>
    </View>
  );
}
