import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {CalendarXIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/lists/EmptyState';

type Props = {cancellation: {title: string; body: string}};

/** The alert said only "an update", so this names the event that was cancelled. */
export function DeletedEventScreen({cancellation}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t('events.event')}>
      <ScrollBody>
        <EmptyState
          icon={CalendarXIcon}
          color="danger"
          title={cancellation.title}
          message={cancellation.body}
          action={{label: t('common.goBack'), onPress: navigation.goBack}}
        />
      </ScrollBody>
    </StackScreen>
  );
}
