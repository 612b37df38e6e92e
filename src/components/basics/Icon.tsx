import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useIsRtl} from '../../context/services';
import {radius} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {
  ArrowLeftIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ListIcon,
  LogOutIcon,
} from '../icons';

export type IconSource = LucideIcon;

type Props = {
  icon: IconSource;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
};

const DIRECTIONAL_ICONS = [
  ArrowLeftIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ListIcon,
  LogOutIcon,
];

export function Icon({
  icon: Glyph,
  color = 'inkSoft',
  size = 20,
  isFilled,
}: Props) {
  const {colors} = useAppTheme();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.includes(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}

export function IconDisc({icon, color = 'accent', size = 40}: Props) {
  const {getTint} = useAppTheme();
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: getTint(color)},
      ]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
