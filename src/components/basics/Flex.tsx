import {StyleSheet, View, type ViewProps} from 'react-native';

type Props = ViewProps & {gap?: number; isFlexible?: boolean};

export function Column({gap, isFlexible, style, ...props}: Props) {
  return (
    <View {...props} style={[{gap}, isFlexible && styles.flexible, style]} />
  );
}

export function Row({
  gap = 8,
  isWrapping,
  style,
  ...props
}: Props & {isWrapping?: boolean}) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
  flexible: {flex: 1},
});
