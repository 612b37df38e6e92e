import {useTranslation} from 'react-i18next';
import {BookmarkIcon} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {useAppSelector, useServices} from '../../context/services';
import type {ScreenProps} from '../../navigation/types';
import {ResultRow} from './ResultRow';
import {useCachedResults} from './useCachedResults';

export function SavedScreen({navigation}: ScreenProps<'Saved'>) {
  const {t} = useTranslation();
  const {syncCache} = useServices();
  const savedItems = useAppSelector(state => state.offline.savedItems);
  const isCacheRestored = useAppSelector(
    state => state.runtime.isCacheRestored,
  );
  const cachedResults = useCachedResults();
  return (
    <StackScreen title={t('reading.saved')}>
      <ItemList
        source={{
          status: isCacheRestored ? 'ready' : 'loading',
          refresh: syncCache,
        }}
        items={savedItems.flatMap(
          ({type, id}) =>
            cachedResults.find(result => result[type]?.id === id) ?? [],
        )}
        getItemType={result => result.type}
        renderItem={result => <ResultRow result={result} />}
        empty={{
          icon: BookmarkIcon,
          title: t('reading.nothingSaved'),
          message: t('reading.nothingSavedMessage'),
          action: {
            label: t('reading.browsePosts'),
            onPress: () => navigation.navigate('Tabs', {screen: 'HomeTab'}),
          },
        }}
      />
    </StackScreen>
  );
}
