import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius, TOUCH_TARGET, type TextVariant} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {AppText} from './AppText';
import {Icon, type IconSource} from './Icon';
import {Touchable} from './Touchable';

export type Action = {label: string; onPress: () => void};

type Props = Action & {
  icon?: IconSource;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  icon,
  color = 'accent',
  isOutlined,
  isDisabled,
  isBusy,
  style,
}: Props) {
  const {colors} = useAppTheme();
  const filled = isDisabled
    ? ({background: 'line', text: 'inkSoft'} as const)
    : ({background: color, text: 'onAccent'} as const);
  const outlined = {
    background: 'surface',
    text: isDisabled ? 'inkSoft' : color,
  } as const;
  const {background, text} = isOutlined ? outlined : filled;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        {
          backgroundColor: colors[background],
          borderColor: colors[isOutlined ? 'line' : background],
        },
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} color={text} />
      )}
      <AppText
        variant="action"
        weight="bold"
        color={text}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  variant = 'label',
  style,
}: Props & {variant?: TextVariant}) {
  return (
    <Touchable onPress={onPress} style={[styles.textButton, style]}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText
        variant={variant}
        weight="semiBold"
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PillButton({label, onPress, icon}: Props) {
  const {colors} = useAppTheme();
  return (
    <TextButton
      label={label}
      onPress={onPress}
      icon={icon}
      color="ink"
      style={[
        styles.pill,
        {backgroundColor: colors.surface, borderColor: colors.line},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  label: {flexShrink: 1},
});
