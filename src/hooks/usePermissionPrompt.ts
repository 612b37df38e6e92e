import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useMember, useServices} from '../context/services';
import {ignoreFailure} from '../utils/async';

/** For screens where a member can see what notifications would be good for. */
export function usePermissionPrompt() {
  const {notifications} = useServices();
  const isMember = useMember() !== null;
  useFocusEffect(
    useCallback(() => {
      if (isMember) {
        notifications.requestPermissionOnce().catch(ignoreFailure);
      }
    }, [isMember, notifications]),
  );
}
