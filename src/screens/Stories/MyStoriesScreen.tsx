import {useTranslation} from 'react-i18next';
import {FeatherIcon} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {PinGate} from '../../components/pin/PinGate';
import type {ScreenProps} from '../../navigation/types';
import {MyStoryCard} from './MyStoryCard';
import {PinSetting} from './PinSetting';
import {NEW_DRAFT_ID} from './storyEntries';
import {useMyStories} from './useMyStories';
import {useStatusChanges} from './useStatusChanges';

function MyStories({navigation}: ScreenProps<'MyStories'>) {
  const {t} = useTranslation();
  const {source, entries} = useMyStories();
  const newStatuses = useStatusChanges(source.data?.items);

  return (
    <StackScreen title={t('myStories.title')}>
      <ItemList
        source={source}
        items={entries}
        renderItem={entry => (
          <MyStoryCard
            entry={entry}
            isUpdated={newStatuses[entry.id] === entry.status}
          />
        )}
        header={<PinSetting />}
        empty={{
          icon: FeatherIcon,
          color: 'story',
          title: t('myStories.empty'),
          message: t('myStories.emptyMessage'),
          action: {
            label: t('stories.share'),
            onPress: () =>
              navigation.navigate('StoryComposer', {draftId: NEW_DRAFT_ID}),
          },
        }}
      />
    </StackScreen>
  );
}

export function MyStoriesScreen(props: ScreenProps<'MyStories'>) {
  return (
    <PinGate>
      <MyStories {...props} />
    </PinGate>
  );
}
