import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useServices} from '../context/services';
import type {SignInReason} from '../navigation/types';

/** Runs an action now for a member, or after sign-in for a guest. */
export function useMemberAction() {
  const navigation = useNavigation();
  const {store} = useServices();
  const pendingAction = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (store.getState().session.user) {
        action?.();
      }
    }, [store]),
  );

  return function runAsMember(reason: SignInReason, action: () => void) {
    if (store.getState().session.user) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('SignIn', {reason});
    }
  };
}
