import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from 'react-native-paper';
import {useAppTheme} from '../../context/appTheme';
import {useAppLanguage} from '../../context/services';
import {getTextStyle, radius, TOUCH_TARGET} from '../../theme/metrics';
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

const BORDER_WIDTH = 1;
const LINE_HEIGHT = 24;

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
        hitSlop={BORDER_WIDTH}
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
      contentContainerStyle={[
        styles.row,
        styles.scrollContent,
        {paddingHorizontal: scrollInset},
      ]}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0, marginVertical: -4},
  row: {flexDirection: 'row', gap: 8, paddingVertical: 4},
  // Fills the scroller, so that a short row starts on the right in Arabic.
  scrollContent: {flexGrow: 1},
  wrapping: {flexWrap: 'wrap'},
  chip: {maxWidth: 280, borderWidth: BORDER_WIDTH, borderRadius: radius.round},
  // A touch area ends at its parent's edge, so the chip itself has the full height.
  label: {
    lineHeight: LINE_HEIGHT,
    marginVertical: (TOUCH_TARGET - LINE_HEIGHT) / 2 - BORDER_WIDTH,
  },
});
