import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/basics';
import {
  InfoIcon,
  LifeBuoyIcon,
  TagsIcon,
  UsersIcon,
} from '../../../components/icons';
import {ScrollBody} from '../../../components/layout/ScrollBody';
import {StackScreen} from '../../../components/layout/StackScreen';
import type {ScreenProps} from '../../../navigation/types';

export function EditorSettingsScreen({
  navigation,
}: ScreenProps<'EditorSettings'>) {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollBody padding={12}>
        <RowGroup>
          <ListRow
            icon={TagsIcon}
            label={t('reading.topics')}
            description={t('settings.topicsHint')}
            onPress={() => navigation.navigate('EditorTopics')}
          />
          <ListRow
            icon={LifeBuoyIcon}
            label={t('help.title')}
            description={t('settings.helpHint')}
            onPress={() => navigation.navigate('PageEditor', {name: 'help'})}
          />
          <ListRow
            icon={InfoIcon}
            label={t('about.title')}
            description={t('settings.aboutHint')}
            onPress={() => navigation.navigate('PageEditor', {name: 'about'})}
          />
          <ListRow
            icon={UsersIcon}
            label={t('settings.editors')}
            description={t('settings.editorsHint')}
            onPress={() => navigation.navigate('Editors')}
          />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
