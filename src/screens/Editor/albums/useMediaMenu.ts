import type {MediaItem, RouteInput} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  EyeIcon,
  StarIcon,
  TrashIcon,
} from '../../../components/icons';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {ALBUM_ROUTES} from '../../../services/queue/uploadQueue';
import {useRemoveMedia} from './useRemoveMedia';

type Options = {albumId: string; coverId?: string | null; itemCount: number};

export function useMediaMenu({albumId, coverId, itemCount}: Options) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, queries} = useServices();
  const {chooseOption} = useOverlays();
  const removeMedia = useRemoveMedia();

  return useAction(async ({id, type, status}: MediaItem, index: number) => {
    async function updateItem(body: RouteInput<'updateMedia'>['body']) {
      await api.request('updateMedia', {params: {id}, body});
      queries.invalidateRoutes(...ALBUM_ROUTES);
    }

    const isReady = status === 'ready';
    const action = await chooseOption<() => unknown>({
      title: t(`gallery.itemLabels.${type}`, {number: index + 1}),
      message: isReady ? undefined : t(`albumEditor.statusMessages.${status}`),
      options: [
        isReady && {
          value: () =>
            navigation.navigate('MediaPreview', {albumId, mediaId: id}),
          icon: EyeIcon,
          label: t('common.view'),
        },
        isReady &&
          id !== coverId && {
            value: () => updateItem({isCover: true}),
            icon: StarIcon,
            label: t('albumEditor.makeCover'),
          },
        index > 1 && {
          value: () => updateItem({index: 0}),
          icon: ArrowUpIcon,
          label: t('albumEditor.moveFirst'),
        },
        index > 0 && {
          value: () => updateItem({index: index - 1}),
          icon: ChevronLeftIcon,
          label: t('albumEditor.moveEarlier'),
        },
        index < itemCount - 1 && {
          value: () => updateItem({index: index + 1}),
          icon: ChevronRightIcon,
          label: t('albumEditor.moveLater'),
        },
        index < itemCount - 2 && {
          value: () => updateItem({index: itemCount - 1}),
          icon: ArrowDownIcon,
          label: t('albumEditor.moveLast'),
        },
        {
          value: () => removeMedia(id),
          icon: TrashIcon,
          color: 'danger',
          label: t('common.remove'),
        },
      ],
    });
    await action?.();
  });
}
