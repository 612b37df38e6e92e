import {useTranslation} from 'react-i18next';
import {Badge, Button, Row} from '../../components/basics';
import {getApplicationBadge} from '../../components/events/applicationBadge';
import {CircleCheckIcon} from '../../components/icons';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {ButtonRow, StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/lists/EmptyState';
import {useItem} from '../../hooks/useRouteQuery';
import type {ScreenProps} from '../../navigation/types';
import {ApplicationForm} from './ApplicationForm';
import {DeadlineLine} from './DeadlineLine';
import {useMyApplications} from './useMyApplications';

export function ApplicationFormScreen({
  navigation,
  route,
}: ScreenProps<'ApplicationForm'>) {
  const {t} = useTranslation();
  const {data: event, ...source} = useItem('event', route.params.eventId);
  const status = useMyApplications().getActiveStatus(route.params.eventId);

  if (!event) {
    return <PendingScreen title={t('events.formTitle')} source={source} />;
  }
  if (!status) {
    return <ApplicationForm key={event.formId} event={event} />;
  }
  const badge = getApplicationBadge(t, status);
  const outcome =
    status === 'sending' || status === 'queued' || status === 'submitted'
      ? status
      : 'decided';
  return (
    <StackScreen
      title={t('events.formTitle')}
      footer={
        <ButtonRow>
          <Button
            isOutlined
            label={t('events.myApplications')}
            onPress={() => navigation.replace('MyApplications')}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }>
      <ScrollBody>
        <EmptyState
          {...(status === 'submitted'
            ? {icon: CircleCheckIcon, color: 'ok'}
            : badge)}
          title={t(`events.outcomes.${outcome}.title`)}
          message={t(`events.outcomes.${outcome}.message`)}>
          <Row>
            <Badge {...badge} />
          </Row>
          {status === 'queued' && <DeadlineLine event={event} />}
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  );
}
