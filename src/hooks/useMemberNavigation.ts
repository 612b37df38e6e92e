import {CommonActions, useNavigation} from '@react-navigation/native';
import {useMember} from '../context/services';
import type {ScreenParams, SignInReason} from '../navigation/types';

/**
 * Opens a screen of the root stack now for a member, or after sign-in for a guest.
 * Unlike the callback of useMemberAction, the destination survives a language switch.
 */
export function useMemberNavigation() {
  const navigation = useNavigation();
  const member = useMember();
  return function openAsMember<Name extends keyof ScreenParams>(
    reason: SignInReason,
    name: Name,
    params: ScreenParams[Name],
  ) {
    if (member) {
      navigation.dispatch(CommonActions.navigate(name, params));
    } else {
      navigation.navigate('SignIn', {reason, destination: {name, params}});
    }
  };
}
