import {useTranslation} from 'react-i18next';
import {useAppSelector, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useFormats} from '../../hooks/useFormats';
import type {ListSource} from '../../hooks/useList';
import {selectIsOffline} from '../../store/selectors';
import {Notice} from '../basics';
import {CircleAlertIcon, CloudOffIcon} from '../icons';

type Props = {source?: ListSource};

export function ConnectionBanner({source}: Props) {
  const {t} = useTranslation();
  const {formatTimeAgo} = useFormats();
  const {syncCache} = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const lastContactAt = useAppSelector(state => state.offline.lastContactAt);
  const retry = useAction(source?.refresh ?? syncCache);
  const action = {
    label: t(retry.isRunning ? 'common.retrying' : 'common.retry'),
    onPress: retry.run,
  };

  if (isOffline) {
    const text = lastContactAt
      ? `· ${t('common.lastUpdated', {time: formatTimeAgo(lastContactAt)})}`
      : undefined;
    return (
      <Notice
        color="warn"
        icon={CloudOffIcon}
        lead={t('common.offline')}
        text={text}
        action={action}
      />
    );
  }
  return source?.hasRefreshFailed ? (
    <Notice
      color="warn"
      icon={CircleAlertIcon}
      text={t('common.refreshFailed')}
      action={action}
    />
  ) : null;
}
