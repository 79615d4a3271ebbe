import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import TermText from '../../components/mahjong/TermText/TermText';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import SearchableList from '../../components/ui/SearchableList/SearchableList';
import SectionHeading from '../../components/ui/SectionHeading/SectionHeading';
import { formatYakuHan } from '../../localization/formatYakuHan';
import type { RouteProps } from '../../navigation/routes';
import type { YakuId } from '../../scoring/yaku/yakuIds';
import { colors } from '../../styles/theme';
import styles from './Encyclopedia.style';
import { findEncyclopediaItems, type EncyclopediaItem } from './encyclopediaItems';
import YakuListRow from './YakuListRow';

export default function Encyclopedia({ navigation }: RouteProps<'Encyclopedia'>): ReactElement {
  const { t } = useTranslation();

  const openYaku = useCallback(
    (yakuId: YakuId) => {
      Keyboard.dismiss();
      navigation.navigate('YakuDetail', { yakuId });
    },
    [navigation],
  );

  function renderItem({ item }: ListRenderItemInfo<EncyclopediaItem>): ReactElement {
    switch (item.type) {
      case 'introduction':
        return (
          <TermText color={colors.textSecondary}>{t('learn.encyclopedia.introduction')}</TermText>
        );
      case 'groupHeading':
        return (
          <SectionHeading
            title={formatYakuHan(item.group.closedHan, t)}
            detail={t('learn.encyclopedia.yakuCount', { yakuCount: item.group.entries.length })}
            style={styles.groupHeading}
          />
        );
      case 'resultHeading':
        return (
          <SectionHeading
            title={t('learn.search.resultCount', { count: item.resultCount })}
            style={styles.resultHeading}
          />
        );
      case 'yaku':
        return <YakuListRow entry={item.entry} onOpen={openYaku} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('learn.encyclopedia.title')} />
      <SearchableList
        searchLabel={t('learn.encyclopedia.searchLabel')}
        emptyTitle={t('learn.encyclopedia.emptyTitle')}
        emptyMessage={t('learn.encyclopedia.emptyMessage')}
        findItems={findEncyclopediaItems}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
      />
    </Screen>
  );
}
