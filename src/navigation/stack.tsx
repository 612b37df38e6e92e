import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type {PropsWithChildren, ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {AccessGate} from '../components/layout/AccessGate';
import {ScreenErrorBoundary} from '../components/layout/ScreenErrorBoundary';
import type {ScreenParams} from './types';

type LayoutProps = {children: ReactElement};

const INSTANT = {animation: 'timing', config: {duration: 0}} as const;

const {Navigator, Screen, Group} = createStackNavigator<ScreenParams>();
export {Group, Screen};

function renderPublicLayout({children}: LayoutProps) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function renderMemberLayout({children}: LayoutProps) {
  return renderPublicLayout({
    children: <AccessGate role="member">{children}</AccessGate>,
  });
}

export function renderEditorLayout({children}: LayoutProps) {
  return renderPublicLayout({
    children: <AccessGate role="editor">{children}</AccessGate>,
  });
}

/** Without animation, each platform uses its own transition. */
export function useAnimationOptions(
  animation?: StackNavigationOptions['animation'],
): StackNavigationOptions {
  // animation "none" would hide the covered screen, whose list then loses its position.
  return useReducedMotion()
    ? {animation, transitionSpec: {open: INSTANT, close: INSTANT}}
    : {animation};
}

/** Screens draw their own headers. */
export function Stack({children}: PropsWithChildren) {
  const screenOptions = {
    ...useAnimationOptions(),
    headerShown: false,
    cardStyle: {flex: 1},
  };
  return (
    <Navigator screenOptions={screenOptions} screenLayout={renderPublicLayout}>
      {children}
    </Navigator>
  );
}
