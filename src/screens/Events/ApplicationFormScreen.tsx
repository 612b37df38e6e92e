import {useTranslation} from 'react-i18next';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {useItem} from '../../hooks/useRouteQuery';
import type {ScreenProps} from '../../navigation/types';
import {ApplicationForm} from './ApplicationForm';
import {ApplicationOutcome} from './ApplicationOutcome';
import {useMyApplications} from './useMyApplications';

export function ApplicationFormScreen({route}: ScreenProps<'ApplicationForm'>) {
  const {t} = useTranslation();
  const {data: event, ...source} = useItem('event', route.params.eventId);
  const status = useMyApplications().getActiveStatus(route.params.eventId);

  if (!event) {
    return <PendingScreen title={t('events.formTitle')} source={source} />;
  }
  if (!status) {
    return <ApplicationForm key={event.formId} event={event} />;
  }
  return <ApplicationOutcome event={event} status={status} />;
}
