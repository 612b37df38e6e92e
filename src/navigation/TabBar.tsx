import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {AppText, Dot, Icon, Touchable} from '../components/basics';
import {
  CalendarDaysIcon,
  HouseIcon,
  LayoutGridIcon,
  LightbulbIcon,
  MessageCircleHeartIcon,
  SquarePenIcon,
} from '../components/icons';
import {useAppTheme} from '../context/appTheme';
import {useHiddenFraction} from '../context/bars';
import {useUnseenUpdates} from '../hooks/useUnseenUpdates';
import {TAB_BAR_HEIGHT} from '../theme/metrics';
import type {TabName} from './types';

const ICONS = {
  HomeTab: HouseIcon,
  EventsTab: CalendarDaysIcon,
  StoriesTab: MessageCircleHeartIcon,
  QuizzesTab: LightbulbIcon,
  MoreTab: LayoutGridIcon,
  EditorTab: SquarePenIcon,
};

// iOS has no trait for "tab", so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const updates = useUnseenUpdates();
  const hiddenFraction = useHiddenFraction();
  const height = TAB_BAR_HEIGHT + insets.bottom;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: height * hiddenFraction.get()}],
  }));
  const dots: Partial<Record<TabName, boolean>> = {
    QuizzesTab: updates.hasQuizResult,
    MoreTab: updates.hasStoryUpdate || updates.hasReturnedApplication,
  };

  return (
    <Animated.View
      role="tablist"
      style={[
        styles.bar,
        {
          height,
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.line,
        },
        slideStyle,
      ]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'inkSoft';
        function selectTab() {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive) {
            navigation.navigate(name);
          }
        }
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isActive}
            onPress={selectTab}
            style={styles.tab}>
            <View>
              <Icon icon={ICONS[name]} color={color} size={24} />
              {dots[name] && (
                <Dot label={t('common.updated')} style={styles.dot} />
              )}
            </View>
            <AppText
              variant="caption"
              scale={0.92}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    borderTopWidth: 1,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  dot: {position: 'absolute', top: -2, end: -4},
});
