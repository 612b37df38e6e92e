import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {AppText} from './AppText';
import {Row} from './Flex';
import {Icon, type IconSource} from './Icon';

export type BadgeProps = {label: string; color?: ColorName; icon?: IconSource};

export function Badge({label, color = 'accent', icon}: BadgeProps) {
  const {getTint} = useAppTheme();
  return (
    <Row gap={4} style={[styles.badge, {backgroundColor: getTint(color)}]}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

/** Marks something new. */
export function Dot({
  label,
  style,
}: {
  label: string;
  style?: StyleProp<ViewStyle>;
}) {
  const {colors} = useAppTheme();
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.dot, {backgroundColor: colors.danger}, style]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: {flexShrink: 1},
  dot: {width: 9, height: 9, borderRadius: radius.round},
});
