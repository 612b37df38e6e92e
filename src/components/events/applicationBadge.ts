import type {ApplicationStatus} from '@halqa/contract';
import type {TFunction} from 'i18next';
import type {BadgeProps} from '../basics';
import {
  ArrowUpIcon,
  BanIcon,
  CheckIcon,
  CircleAlertIcon,
  ClockIcon,
  CloudOffIcon,
  XIcon,
} from '../icons';

/** "sending", "queued" and "returned" exist only on the phone. */
export type ShownApplicationStatus =
  ApplicationStatus | 'sending' | 'queued' | 'returned';

const STYLES = {
  sending: {color: 'accent', icon: ArrowUpIcon},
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
