import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';
import {useAppSelector, useServices} from '../context/services';
import {textSizes, updateSettings} from '../store/settings';

export function useTextSizeMenu() {
  const {t} = useTranslation();
  const {store} = useServices();
  const {chooseOption} = useOverlays();
  const selected = useAppSelector(state => state.settings.textSize);
  return async function openTextSizeMenu() {
    const textSize = await chooseOption({
      title: t('reading.textSize'),
      options: textSizes.map(value => ({
        value,
        label: t(`reading.textSizes.${value}`),
      })),
      selected,
    });
    store.dispatch(updateSettings({textSize: textSize ?? selected}));
  };
}
