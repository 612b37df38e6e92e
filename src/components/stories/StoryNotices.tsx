import type {Story} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../context/services';
import {selectActivity} from '../../store/selectors';
import {Notice, TextButton} from '../basics';
import {EyeOffIcon, LifeBuoyIcon} from '../icons';

type Props = {story: Story; onReveal: () => void};

export function useIsReported(storyId: string): boolean {
  return useAppSelector(state =>
    selectActivity(state).reportedStoryIds.includes(storyId),
  );
}

/** Replaces the title and body until the reader reveals them. */
export function HiddenStoryNotice({story, onReveal}: Props) {
  const {t} = useTranslation();
  const isReported = useIsReported(story.id);
  return (
    <Notice
      icon={EyeOffIcon}
      text={
        story.contentNote && !isReported
          ? t(`stories.mentions.${story.contentNote}`)
          : t('stories.youReported')
      }
      action={{label: t('common.show'), onPress: onReveal}}
      actionColor="story"
    />
  );
}

export function HelpLink() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      icon={LifeBuoyIcon}
      color="story"
      label={t('help.title')}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
