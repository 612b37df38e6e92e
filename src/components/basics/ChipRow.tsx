import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from 'react-native-paper';
import {useAppTheme} from '../../context/appTheme';
import {useAppLanguage} from '../../context/services';
import {getTextStyle, radius} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';

export type Choice<Value> = {value: Value; label: string};

type Props<Value> = {
  choices: Choice<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
  color?: ColorName;
  /** The parent's side padding. The row scrolls under it; without it, chips wrap. */
  scrollInset?: number;
};

const HIT_SLOP = {top: 4, bottom: 4};

export function ChipRow<Value>({
  choices,
  selected,
  onSelect,
  color = 'accent',
  scrollInset,
}: Props<Value>) {
  const {colors} = useAppTheme();
  const textStyle = getTextStyle('label', useAppLanguage(), {scale: 0.93});
  const chips = choices.map(({value, label}) => {
    const isSelected = value === selected;
    return (
      <Chip
        key={String(value)}
        mode="outlined"
        selected={isSelected}
        showSelectedCheck={false}
        hitSlop={HIT_SLOP}
        onPress={() => onSelect(value)}
        style={[
          styles.chip,
          {
            backgroundColor: colors[isSelected ? color : 'surface'],
            borderColor: colors[isSelected ? color : 'line'],
          },
        ]}
        textStyle={[
          textStyle,
          styles.label,
          {color: isSelected ? colors.onAccent : colors.ink},
        ]}>
        {label}
      </Chip>
    );
  });

  return scrollInset === undefined ? (
    <View style={[styles.row, styles.wrapping]}>{chips}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, {marginHorizontal: -scrollInset}]}
      contentContainerStyle={[styles.row, {paddingHorizontal: scrollInset}]}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0, marginVertical: -4},
  row: {flexDirection: 'row', gap: 8, paddingVertical: 4},
  wrapping: {flexWrap: 'wrap'},
  chip: {maxWidth: 280, borderRadius: radius.round},
  label: {lineHeight: 24, marginVertical: 6},
});
