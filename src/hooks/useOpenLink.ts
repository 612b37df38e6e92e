import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useOverlays} from '../context/overlays';

export function useOpenLink() {
  const {t} = useTranslation();
  const {showToast} = useOverlays();
  return (url: string) =>
    Linking.openURL(url).catch(() => showToast(t('common.linkFailed')));
}
