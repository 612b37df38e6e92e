import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {
  AppText,
  Button,
  IconDisc,
  type Action,
  type IconSource,
} from '../basics';

export type EmptyStateProps = {
  icon: IconSource;
  color?: ColorName;
  title: string;
  message?: string;
  action?: Action;
};

export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const {colors} = useAppTheme();
  return (
    <View style={styles.container}>
      <View
        style={[styles.ring, styles.art, {borderColor: `${colors[color]}22`}]}>
        <View style={[styles.ring, {borderColor: `${colors[color]}55`}]}>
          <IconDisc icon={icon} color={color} size={72} />
        </View>
        <View style={[styles.dot, {backgroundColor: colors.story}]} />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="inkSoft" isCentered>
          {message}
        </AppText>
      ) : null}
      {children}
      {action && (
        <Button
          {...action}
          color={color === 'story' ? color : 'accent'}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  art: {marginBottom: 12},
  ring: {padding: 12, borderWidth: 2, borderRadius: radius.round},
  dot: {
    position: 'absolute',
    top: 20,
    end: 20,
    width: 14,
    height: 14,
    borderRadius: radius.round,
  },
  button: {marginTop: 12, minWidth: 160},
});
