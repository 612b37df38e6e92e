import type {InitialState} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDraft} from './useDraft';

/** Values stored just before a language switch restarts the app, and read once after it. */
export function useRestartDraft<Values>(name: string) {
  const {initialDraft, storeValues, discardDraft} = useDraft<Values>(
    `restart:${name}`,
  );
  useEffect(() => {
    discardDraft();
  }, [discardDraft]);
  return {restoredValues: initialDraft?.values, storeValues};
}

/** The screens that were open at the restart. */
export function useNavigationDraft() {
  return useRestartDraft<InitialState>('navigation');
}
