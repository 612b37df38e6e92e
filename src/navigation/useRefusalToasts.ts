import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';
import {useServices} from '../context/services';
import {describeErrorCode} from '../i18n/errorText';
import {deleteDraft, draftPrefixes} from '../store/drafts';
import {selectDrafts, selectOwnerId} from '../store/selectors';
import type {ScreenParams} from './types';

/** Tells the member, once a run, of each queued item that came back as a draft. */
export function useRefusalToasts(
  navigation: NavigationContainerRef<ScreenParams>,
) {
  const {t} = useTranslation();
  const {showToast} = useOverlays();
  const {store} = useServices();
  const shownRefusals = useRef(new WeakSet()).current;

  useEffect(() => {
    function showNewRefusals() {
      for (const [key, {refusal}] of Object.entries(
        selectDrafts(store.getState()),
      )) {
        // A story gets only the dot, because someone else may be holding the phone.
        if (
          !refusal ||
          shownRefusals.has(refusal) ||
          key.startsWith(draftPrefixes.story)
        ) {
          continue;
        }
        shownRefusals.add(refusal);
        if (key.startsWith(draftPrefixes.application)) {
          showToast(t('events.returnedToast'), {
            label: t('common.view'),
            onPress: () => navigation.navigate('MyApplications'),
          });
        } else {
          showToast(
            `${t('quizzes.notScored')} ${describeErrorCode(t, refusal.code)}`,
          );
          store.dispatch(
            deleteDraft({ownerId: selectOwnerId(store.getState()), key}),
          );
        }
      }
    }
    showNewRefusals();
    return store.subscribe(showNewRefusals);
  }, [store, shownRefusals, showToast, t, navigation]);
}
