import {getOtherLanguage} from '@halqa/contract';
import {useState} from 'react';
import {useAppLanguage} from '../context/services';

/** Lets a reader switch one list to the other language. */
export function useListLanguage() {
  const appLanguage = useAppLanguage();
  const [isSwitched, setSwitched] = useState(false);
  return {
    locale: isSwitched ? getOtherLanguage(appLanguage) : appLanguage,
    isSwitched,
    toggleLanguage: () => setSwitched(!isSwitched),
  };
}
export type ListLanguage = ReturnType<typeof useListLanguage>;
