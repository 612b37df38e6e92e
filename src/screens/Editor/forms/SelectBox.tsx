import {StyleSheet} from 'react-native';
import {
  AppText,
  Icon,
  Touchable,
  type Action,
  type IconSource,
} from '../../../components/basics';
import {useAppTheme} from '../../../context/appTheme';
import {radius} from '../../../theme/metrics';

type Props = Action & {
  icon: IconSource;
  value: string | undefined;
  placeholder: string;
  hasError?: boolean;
};

/** Looks like an input, and opens a picker. */
export function SelectBox({
  label,
  onPress,
  icon,
  value,
  placeholder,
  hasError,
}: Props) {
  const {colors} = useAppTheme();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : colors.line,
        },
      ]}>
      <Icon icon={icon} size={18} />
      <AppText
        variant="action"
        weight="regular"
        color={value ? 'ink' : 'inkSoft'}
        style={styles.value}>
        {value ?? placeholder}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  value: {flexShrink: 1},
});
