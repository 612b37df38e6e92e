import {isOpenForApplications, type NetworkEvent} from '@halqa/contract';
import type {TFunction} from 'i18next';
import type {BadgeProps} from '../../components/basics';
import {
  getApplicationBadge,
  type ShownApplicationStatus,
} from '../../components/events/applicationBadge';
import {CheckIcon} from '../../components/icons';

export function getEventBadge(
  t: TFunction,
  event: NetworkEvent,
  applicationStatus?: ShownApplicationStatus,
): BadgeProps {
  if (event.status === 'cancelled') {
    return {label: t('events.cancelled'), color: 'danger'};
  }
  if (applicationStatus === 'sending' || applicationStatus === 'queued') {
    return getApplicationBadge(t, applicationStatus);
  }
  if (applicationStatus) {
    return {label: t('events.applied'), icon: CheckIcon};
  }
  return isOpenForApplications(event, new Date())
    ? {label: t('events.open'), color: 'ok'}
    : {label: t('events.closed'), color: 'inkSoft'};
}
