import {Children, Fragment, type PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import {Touchable} from './Touchable';

type Props = PropsWithChildren<{
  gap?: number;
  padding?: number;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({gap = 8, padding = 16, onPress, style, children}: Props) {
  const {colors} = useAppTheme();
  const cardStyle = [
    styles.card,
    {gap, padding, backgroundColor: colors.surface},
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider() {
  const {colors} = useAppTheme();
  return <View style={[styles.divider, {backgroundColor: colors.line}]} />;
}

/** A card of rows with a line between each two. */
export function RowGroup({children}: PropsWithChildren) {
  return (
    <Card gap={0} padding={0}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, overflow: 'hidden'},
  divider: {height: 1},
});
