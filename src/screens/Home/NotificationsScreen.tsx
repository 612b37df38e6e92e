import type {AppNotification, NotificationType} from '@halqa/contract';
import {useFocusEffect} from '@react-navigation/native';
import moment from 'moment';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  Dot,
  IconDisc,
  Row,
  type IconSource,
} from '../../components/basics';
import {
  BellIcon,
  CalendarClockIcon,
  CalendarDaysIcon,
  CalendarXIcon,
  ClipboardListIcon,
  ClockIcon,
  LightbulbIcon,
  ShieldCheckIcon,
} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {useServices} from '../../context/services';
import {useFormats} from '../../hooks/useFormats';
import {useNotifications} from '../../hooks/useNotifications';
import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import {joinDetails} from '../../i18n/formats';
import {openItem} from '../../navigation/openTarget';
import type {ScreenProps} from '../../navigation/types';
import {updateActivity} from '../../store/activity';
import {selectOwnerId} from '../../store/selectors';

const ICONS: Record<NotificationType, IconSource> = {
  quiz: LightbulbIcon,
  event: CalendarDaysIcon,
  reminder: ClockIcon,
  changed: CalendarClockIcon,
  cancelled: CalendarXIcon,
  application: ClipboardListIcon,
  moderation: ShieldCheckIcon,
};

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {formatDay} = useFormats();
  const {source, notifications, readSequence} = useNotifications();
  const [readSequenceAtOpen] = useState(readSequence);
  const newestSequence = notifications[0]?.sequence ?? 0;
  usePermissionPrompt();

  // The screen stays mounted behind other tabs, where nothing on it is read.
  useFocusEffect(
    useCallback(() => {
      if (newestSequence > readSequence) {
        store.dispatch(
          updateActivity({
            ownerId: selectOwnerId(store.getState()),
            readSequence: newestSequence,
          }),
        );
      }
    }, [store, newestSequence, readSequence]),
  );

  function renderNotification(notification: AppNotification) {
    const {title, body} = notification.detail ?? notification;
    const [subject, time] = body.split('\n');
    return (
      <Card padding={12} onPress={() => openItem(navigation, notification)}>
        <Row gap={12}>
          <IconDisc
            icon={ICONS[notification.type] ?? BellIcon}
            color={notification.type === 'cancelled' ? 'danger' : 'accent'}
          />
          <Column isFlexible>
            <AppText variant="meta" color="inkSoft">
              {joinDetails(title, formatDay(moment(notification.createdAt)))}
            </AppText>
            <AppText variant="action" numberOfLines={3}>
              {subject}
            </AppText>
            {time ? <AppText variant="meta">{time}</AppText> : null}
          </Column>
          {notification.sequence > readSequenceAtOpen && (
            <Dot label={t('common.new')} />
          )}
        </Row>
      </Card>
    );
  }

  return (
    <StackScreen title={t('notifications.title')}>
      <ItemList
        source={source}
        items={notifications.map(notification => ({
          id: notification.key,
          notification,
        }))}
        renderItem={({notification}) => renderNotification(notification)}
        empty={{
          icon: BellIcon,
          title: t('notifications.empty'),
          message: t('notifications.emptyMessage'),
          action: {
            label: t('events.browse'),
            onPress: () => navigation.navigate('Tabs', {screen: 'EventsTab'}),
          },
        }}
      />
    </StackScreen>
  );
}
