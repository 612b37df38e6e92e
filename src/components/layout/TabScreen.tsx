import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../context/appTheme';
import {useHiddenFraction} from '../../context/bars';
import {HEADER_HEIGHT} from '../../theme/metrics';
import {AppText} from '../basics';

type Props = PropsWithChildren<{
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}>;

/** The first screen of a tab. Its header floats over a TabList and slides away. */
export function TabScreen({title, leading, actions, children}: Props) {
  const {colors} = useAppTheme();
  const {top} = useSafeAreaInsets();
  const hiddenFraction = useHiddenFraction();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -HEADER_HEIGHT * hiddenFraction.get()}],
  }));

  return (
    <View style={[styles.screen, {marginTop: top}]}>
      <Animated.View
        style={[styles.header, {backgroundColor: colors.canvas}, slideStyle]}>
        {leading}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </AppText>
        {actions}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    width: '100%',
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
  },
  title: {flex: 1},
});
