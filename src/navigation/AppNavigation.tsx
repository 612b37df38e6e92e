import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppTheme} from '../context/appTheme';
import {useAppSelector, useServices} from '../context/services';
import {useNavigationDraft} from '../hooks/useRestartDraft';
import {acknowledgeExpiry} from '../store/session';
import {openTarget, parseLink} from './openTarget';
import {RootStack} from './RootStack';
import type {ScreenParams} from './types';
import {useRefusalToasts} from './useRefusalToasts';

export function AppNavigation() {
  const {platform, store} = useServices();
  const theme = useAppTheme();
  const navigation = useNavigationContainerRef<ScreenParams>();
  const [isReady, setReady] = useState(false);
  const hasSessionExpired = useAppSelector(state => state.session.hasExpired);
  const isCacheRestored = useAppSelector(
    state => state.runtime.isCacheRestored,
  );
  const {restoredValues} = useNavigationDraft();
  useRefusalToasts(navigation);

  // The platform holds the tap or link that started the app until this subscribes.
  useEffect(() => {
    if (!isReady || !isCacheRestored) {
      return;
    }
    const subscriptions = [
      platform.push.onOpen(payload => openTarget(navigation, payload)),
      platform.links.onOpen(url => {
        const payload = parseLink(url);
        if (payload) {
          openTarget(navigation, payload);
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isReady, isCacheRestored, platform, navigation]);

  useEffect(() => {
    if (isReady && hasSessionExpired) {
      store.dispatch(acknowledgeExpiry());
      navigation.navigate('SignIn', {reason: 'expired'});
    }
  }, [isReady, hasSessionExpired, store, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={restoredValues}
      theme={theme.navigation}
      direction={platform.layout.direction}
      onReady={() => {
        setReady(true);
        platform.device.hideSplash();
      }}>
      <RootStack />
    </NavigationContainer>
  );
}
