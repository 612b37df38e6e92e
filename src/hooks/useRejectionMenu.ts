import {rejectionReasons} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';

export function useRejectionMenu() {
  const {t} = useTranslation();
  const {chooseOption} = useOverlays();
  return (title: string) =>
    chooseOption({
      title,
      message: t('moderation.reasonMessage'),
      options: rejectionReasons.map(value => ({
        value,
        label: t(`moderation.reasons.${value}`),
        description: t(`myStories.reasons.${value}`),
      })),
    });
}
