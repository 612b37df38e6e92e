import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's Back button while onBack is given. */
export function useBackHandler(onBack: (() => void) | undefined) {
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    const subscription = isEnabled
      ? BackHandler.addEventListener('hardwareBackPress', handleBack)
      : undefined;
    return () => subscription?.remove();
  }, [isEnabled]);
}
