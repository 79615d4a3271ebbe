import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TermDefinition from '../../components/mahjong/TermDefinition/TermDefinition';
import Card from '../../components/ui/Card/Card';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import SearchableList from '../../components/ui/SearchableList/SearchableList';
import { searchTerms } from '../../data/search';
import type { Term } from '../../data/terms';
import styles from './Glossary.style';

function renderTerm({ item }: ListRenderItemInfo<Term>): ReactElement {
  return (
    <Card style={styles.entry}>
      <TermDefinition term={item} />
    </Card>
  );
}

export default function Glossary(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('learn.glossary.title')} />
      <SearchableList
        searchLabel={t('learn.glossary.searchLabel')}
        emptyTitle={t('learn.glossary.emptyTitle')}
        emptyMessage={t('learn.glossary.emptyMessage')}
        findItems={searchTerms}
        renderItem={renderTerm}
        keyExtractor={term => term.id}
      />
    </Screen>
  );
}
