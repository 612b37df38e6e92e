import type {ApplicationStatus} from '@halqa/contract';
import type {TFunction} from 'i18next';
import type {BadgeProps} from '../basics';
import {
  BanIcon,
  CheckIcon,
  CircleAlertIcon,
  ClockIcon,
  CloudOffIcon,
  XIcon,
} from '../icons';

/** "queued" and "returned" exist only on the phone. */
export type ShownApplicationStatus = ApplicationStatus | 'queued' | 'returned';

const STYLES = {
  queued: {color: 'warn', icon: CloudOffIcon},
  returned: {color: 'danger', icon: CircleAlertIcon},
  submitted: {color: 'accent', icon: ClockIcon},
  accepted: {color: 'ok', icon: CheckIcon},
  declined: {color: 'danger', icon: XIcon},
  withdrawn: {color: 'inkSoft', icon: BanIcon},
} as const;

export function getApplicationBadge(
  t: TFunction,
  status: ShownApplicationStatus,
): Required<BadgeProps> {
  return {...STYLES[status], label: t(`events.applicationStatuses.${status}`)};
}
