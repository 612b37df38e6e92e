import type {MediaItem, RouteInput} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ListOrderedIcon,
  StarIcon,
  TrashIcon,
} from '../../../components/icons';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {ALBUM_ROUTES} from '../../../services/queue/uploadQueue';

export function useMediaMenu(itemCount: number) {
  const {t} = useTranslation();
  const {api, queries} = useServices();
  const {askToConfirm, chooseOption} = useOverlays();

  return useAction(async ({id, type, status}: MediaItem, index: number) => {
    const choice = await chooseOption<
      NonNullable<RouteInput<'updateMedia'>['body']> | 'remove'
    >({
      title: t(`gallery.itemLabels.${type}`, {number: index + 1}),
      message:
        status === 'ready'
          ? undefined
          : t(`albumEditor.statusMessages.${status}`),
      options: [
        status === 'ready' && {
          value: {isCover: true},
          icon: StarIcon,
          label: t('albumEditor.makeCover'),
        },
        index > 1 && {
          value: {index: 0},
          icon: ListOrderedIcon,
          label: t('albumEditor.moveFirst'),
        },
        index > 0 && {
          value: {index: index - 1},
          icon: ArrowUpIcon,
          label: t('albumEditor.moveEarlier'),
        },
        index < itemCount - 1 && {
          value: {index: index + 1},
          icon: ArrowDownIcon,
          label: t('albumEditor.moveLater'),
        },
        {
          value: 'remove',
          icon: TrashIcon,
          color: 'danger',
          label: t('common.remove'),
        },
      ],
    });
    if (!choice) {
      return;
    }
    if (choice !== 'remove') {
      await api.request('updateMedia', {params: {id}, body: choice});
    } else if (
      await askToConfirm({
        title: t('editor.removeItemTitle'),
        message: t('albumEditor.removeMessage'),
        confirmLabel: t('common.remove'),
      })
    ) {
      await api.request('deleteMedia', {params: {id}});
    }
    queries.invalidateRoutes('listEditorAlbumMedia', ...ALBUM_ROUTES);
  });
}
