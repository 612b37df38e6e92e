import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  CalendarXIcon,
  ClipboardListIcon,
  CopyIcon,
} from '../../../components/icons';
import type {Menu} from '../../../components/overlays/MenuSheet';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {useGoBackIfFocused} from '../../../hooks/useGoBackIfFocused';
import {createId} from '../../../utils/createId';
import type {LoadedItem} from '../forms/EditorItemLoader';
import type {EventValues} from './eventKind';

export function useEventMenu({
  id,
  savedValues,
}: LoadedItem<EventValues>): Menu<() => void>['options'] {
  const {t} = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const navigation = useNavigation();
  const {api, queryClient} = useServices();
  const {askToConfirm, showToast} = useOverlays();

  const cancellation = useAction(async () => {
    const isConfirmed = await askToConfirm({
      title: t('eventEditor.cancelTitle'),
      message: t('eventEditor.cancelMessage'),
      confirmLabel: t('eventEditor.cancel'),
      cancelLabel: t('eventEditor.keep'),
    });
    if (isConfirmed) {
      await api.request('cancelEvent', {params: {id}});
      queryClient.invalidateQueries();
      showToast(t('events.eventCancelled'));
      goBackIfFocused();
    }
  });

  function duplicateEvent() {
    const template: EventValues = {
      ...savedValues,
      version: 0,
      status: 'draft',
      startsAt: '',
      endsAt: '',
      applyDeadline: '',
    };
    navigation.dispatch(
      StackActions.replace('EventEditor', {
        id: createId(),
        isNew: true,
        template,
      }),
    );
    showToast(t('eventEditor.duplicated'));
  }

  return [
    savedValues.status !== 'draft' && {
      value: () => navigation.navigate('Applications', {eventId: id}),
      icon: ClipboardListIcon,
      label: t('applications.title'),
    },
    savedValues.version > 0 && {
      value: duplicateEvent,
      icon: CopyIcon,
      label: t('editor.duplicate'),
    },
    savedValues.status === 'published' && {
      value: cancellation.run,
      icon: CalendarXIcon,
      color: 'danger',
      label: t('eventEditor.cancel'),
    },
  ];
}
