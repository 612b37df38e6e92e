import type {NetworkEvent} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics';
import {useVenueTimes} from './venueTime';

type Props = {event: NetworkEvent};

export function DeadlineLine({event}: Props) {
  const {t} = useTranslation();
  const {deadlineDay, deadlineTime} = useVenueTimes(event);
  return (
    <AppText variant="meta" weight="semiBold" color="warn">
      {t('events.deadline', {deadlineDay, deadlineTime})}
    </AppText>
  );
}
