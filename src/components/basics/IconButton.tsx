import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius, TOUCH_TARGET} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import type {Action} from './Button';
import {Icon, type IconSource} from './Icon';
import {Touchable} from './Touchable';

type Props = Action & {
  icon: IconSource;
  color?: ColorName;
  /** "scrim" is for a button that floats over a picture. */
  background?: 'surface' | 'scrim';
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  onPress,
  icon,
  color = 'ink',
  background,
  isFilled,
  isDisabled,
}: Props) {
  const {colors} = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        isDisabled && styles.disabled,
      ]}>
      <Icon
        icon={icon}
        color={background === 'scrim' ? 'onScrim' : color}
        size={21}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: {opacity: 0.35},
});
