import {isOpenForApplications, type NetworkEvent} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  Row,
  TextButton,
  Touchable,
} from '../../components/basics';
import {AnswerList} from '../../components/events/AnswerList';
import {getApplicationBadge} from '../../components/events/applicationBadge';
import {useOverlays} from '../../context/overlays';
import {useAppLanguage, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {useFormats} from '../../hooks/useFormats';
import {draftPrefixes} from '../../store/drafts';
import {DeadlineLine} from './DeadlineLine';
import {RefusalNotice} from './RefusalNotice';
import type {ApplicationEntry} from './useMyApplications';
import {getVenueMoment} from './venueTime';

type Props = {entry: ApplicationEntry; event: NetworkEvent | null | undefined};

export function ApplicationCard({
  entry: {id, eventId, status, answers, application, refusalCode},
  event,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, queries, items} = useServices();
  const {askToConfirm} = useOverlays();
  const {formatDate} = useFormats();
  const locale = useAppLanguage();
  const confirmDiscard = useDiscardPrompt(draftPrefixes.application + eventId);
  const [showsAnswers, setShowsAnswers] = useRecyclingState(false, [id]);
  const isOpen = Boolean(event && isOpenForApplications(event, new Date()));

  const withdrawal = useAction(async () => {
    if (
      await askToConfirm({
        title: t('events.withdrawTitle'),
        message: t(
          isOpen ? 'events.withdrawMessage' : 'events.withdrawClosedMessage',
        ),
        confirmLabel: t('events.withdraw'),
      })
    ) {
      const withdrawnApplication = await api
        .request('withdrawApplication', {params: {id}, query: {locale}})
        .finally(() => queries.invalidateRoutes('listMyApplications'));
      queries.replaceInLists('listMyApplications', id, withdrawnApplication);
    }
  });

  function openEvent(shownEvent: NetworkEvent) {
    items.setItem('event', shownEvent);
    navigation.navigate('Event', {id: eventId});
  }

  return (
    <Card>
      <Row isWrapping>
        <Badge {...getApplicationBadge(t, status)} />
        {event?.status === 'cancelled' && (
          <Badge color="danger" label={t('events.eventCancelled')} />
        )}
        {event && status === 'queued' && <DeadlineLine event={event} />}
      </Row>
      {event === null && (
        <AppText variant="heading" color="inkSoft">
          {t('events.removed')}
        </AppText>
      )}
      {event && (
        <Touchable onPress={() => openEvent(event)}>
          <AppText
            variant="heading"
            language={event.language}
            numberOfLines={3}>
            {event.title}
          </AppText>
          <AppText variant="meta" color="inkSoft">
            {formatDate(getVenueMoment(event, 'startsAt'), 'weekdayAndDate')}
          </AppText>
        </Touchable>
      )}
      {refusalCode !== undefined && <RefusalNotice code={refusalCode} />}
      {showsAnswers && (
        <AnswerList
          fields={application?.fields ?? event?.fields ?? []}
          answers={answers}
        />
      )}
      <Row isWrapping style={styles.actions}>
        {event && (
          <TextButton
            label={t(
              showsAnswers ? 'events.hideAnswers' : 'events.showAnswers',
            )}
            onPress={() => setShowsAnswers(!showsAnswers)}
          />
        )}
        {status === 'submitted' && event?.status !== 'cancelled' && (
          <TextButton
            color="danger"
            label={t('events.withdraw')}
            onPress={withdrawal.run}
          />
        )}
        {status === 'returned' && isOpen && (
          <TextButton
            label={t('common.edit')}
            onPress={() => navigation.navigate('ApplicationForm', {eventId})}
          />
        )}
        {status === 'returned' && (
          <TextButton
            color="danger"
            label={t('common.discard')}
            onPress={confirmDiscard}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'space-between', marginBottom: -10},
});
