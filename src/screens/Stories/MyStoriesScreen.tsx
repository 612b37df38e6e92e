import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row, TextButton} from '../../components/basics';
import {FeatherIcon, LockIcon} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {useOverlays} from '../../context/overlays';
import {useAppSelector, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {hasStatusChanged} from '../../hooks/useUnseenUpdates';
import type {ScreenProps} from '../../navigation/types';
import {updateActivity} from '../../store/activity';
import {selectActivity, selectOwnerId} from '../../store/selectors';
import {MyStoryCard} from './MyStoryCard';
import {PinGate} from './PinGate';
import {NEW_DRAFT_ID, useMyStories} from './useMyStories';

function MyStories({navigation}: ScreenProps<'MyStories'>) {
  const {t} = useTranslation();
  const {store, pinLock} = useServices();
  const {askToConfirm} = useOverlays();
  const {source, entries} = useMyStories();
  const {hasPin, seenStoryStatuses} = useAppSelector(selectActivity);
  const [statusesAtOpen] = useState(seenStoryStatuses);
  const shownStories = useIsFocused() ? source.data?.items : undefined;

  useEffect(() => {
    if (shownStories) {
      const statuses = Object.fromEntries(
        shownStories.map(story => [story.id, story.status]),
      );
      store.dispatch(
        updateActivity({
          ownerId: selectOwnerId(store.getState()),
          seenStoryStatuses: statuses,
        }),
      );
    }
  }, [store, shownStories]);

  const pinRemoval = useAction(async () => {
    if (
      await askToConfirm({
        title: t('pin.removeTitle'),
        message: t('pin.removeMessage'),
        confirmLabel: t('common.remove'),
      })
    ) {
      await pinLock.removePin();
    }
  });

  return (
    <StackScreen title={t('myStories.title')}>
      <ItemList
        source={source}
        items={entries}
        renderItem={entry => (
          <MyStoryCard
            entry={entry}
            isUpdated={Boolean(
              entry.story && hasStatusChanged(entry.story, statusesAtOpen),
            )}
          />
        )}
        header={
          <Row isWrapping style={styles.pinRow}>
            <Icon icon={LockIcon} size={16} />
            <AppText variant="meta" color="inkSoft">
              {t(hasPin ? 'pin.isOn' : 'pin.sharedPhone')}
            </AppText>
            <TextButton
              variant="meta"
              color="story"
              label={t(hasPin ? 'pin.remove' : 'pin.set')}
              onPress={
                hasPin ? pinRemoval.run : () => navigation.navigate('SetPin')
              }
            />
          </Row>
        }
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

const styles = StyleSheet.create({
  pinRow: {rowGap: 0, marginVertical: -8, paddingHorizontal: 4},
});
