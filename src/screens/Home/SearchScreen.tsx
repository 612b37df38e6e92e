import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ChipRow, Column, SectionTitle} from '../../components/basics';
import {SearchBox} from '../../components/forms/SearchBox';
import {SearchIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/lists/EmptyState';
import {ItemList} from '../../components/lists/ItemList';
import {useAppSelector} from '../../context/services';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useList} from '../../hooks/useList';
import {useTopics} from '../../hooks/useTopics';
import type {ScreenProps} from '../../navigation/types';
import {selectIsOffline} from '../../store/selectors';
import {searchCachedResults} from './offlineSearch';
import {ResultRow} from './ResultRow';
import {useCachedResults} from './useCachedResults';

function SearchResults({query}: {query: string}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const serverResults = useList('search', {query: {q: query}});
  const cachedResults = useCachedResults();
  // The cache also answers a half-typed word, which the server cannot match.
  const isSearchingCache =
    serverResults.items.length === 0 &&
    (isOffline || serverResults.status !== 'loading');
  const cachedMatches = useMemo(
    () =>
      isSearchingCache ? searchCachedResults(cachedResults, query) : undefined,
    [isSearchingCache, cachedResults, query],
  );
  return (
    <ItemList
      source={isOffline ? {...serverResults, status: 'ready'} : serverResults}
      items={cachedMatches ?? serverResults.items}
      getItemType={result => result.type}
      renderItem={result => <ResultRow result={result} />}
      header={
        isOffline && (
          <AppText variant="meta" color="inkSoft">
            {t('search.cachedOnly')}
          </AppText>
        )
      }
      empty={{
        icon: SearchIcon,
        title: t('search.noResults'),
        message: t('search.noResultsMessage'),
      }}
    />
  );
}

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const {t} = useTranslation();
  const {topics} = useTopics();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <StackScreen
      title={t('search.title')}
      titleView={
        <Column isFlexible>
          <SearchBox
            autoFocus
            label={t('search.placeholder')}
            value={text}
            onChangeText={setText}
          />
        </Column>
      }>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScrollBody gap={8}>
          <SectionTitle title={t('reading.topics')} />
          <ChipRow
            choices={topics.map(topic => ({
              value: topic.id,
              label: topic.name,
            }))}
            selected=""
            onSelect={id => navigation.navigate('Topic', {id})}
          />
          <EmptyState
            icon={SearchIcon}
            title={t('search.introTitle')}
            message={t('search.introMessage')}
          />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
