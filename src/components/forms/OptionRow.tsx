import type {Language} from '@halqa/contract';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import {AppText, Column, Icon, Touchable, type Action} from '../basics';
import {CircleDotIcon, CircleIcon, SquareCheckIcon, SquareIcon} from '../icons';

type Props = Action & {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  language?: Language;
};

const ICONS = {
  radio: {selected: CircleDotIcon, unselected: CircleIcon},
  checkbox: {selected: SquareCheckIcon, unselected: SquareIcon},
};

export function OptionRow({
  label,
  onPress,
  isSelected,
  role = 'radio',
  language,
}: Props) {
  const {colors} = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selected,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.accent : colors.line,
        },
      ]}>
      <Icon
        icon={ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'accent' : 'inkSoft'}
        size={22}
      />
      <Column isFlexible>
        <AppText variant="action" weight="regular" language={language}>
          {label}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    padding: 13,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  selected: {padding: 12, borderWidth: 2},
});
