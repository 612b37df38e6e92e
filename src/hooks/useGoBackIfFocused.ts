import {useNavigation} from '@react-navigation/native';

/** For use after a request: if the user has left by then, goBack would pop another screen. */
export function useGoBackIfFocused() {
  const navigation = useNavigation();
  return function goBackIfFocused() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
