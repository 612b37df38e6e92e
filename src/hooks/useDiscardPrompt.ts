import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';
import {useDraft} from './useDraft';

/** Returns a function that asks first, and resolves to whether the draft was discarded. */
export function useDiscardPrompt(draftKey: string) {
  const {t} = useTranslation();
  const {askToConfirm} = useOverlays();
  const {discardDraft} = useDraft(draftKey);
  return async function confirmDiscard() {
    const isConfirmed = await askToConfirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) {
      discardDraft();
    }
    return isConfirmed;
  };
}
