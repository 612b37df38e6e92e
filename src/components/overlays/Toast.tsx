import {useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../context/appTheme';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {HEADER_HEIGHT, radius} from '../../theme/metrics';
import {AppText, Column, Row, TextButton, type Action} from '../basics';

export type ToastMessage = {text: string; action?: Action};

type Props = ToastMessage & {onDismiss: () => void};

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 50;
// Clears the tab bar, and a footer with one row of buttons.
const BOTTOM_OFFSET = 84;

/** Shown at the bottom, or under the header while the keyboard would cover it. */
export function Toast({text, action, onDismiss}: Props) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const position = useIsKeyboardVisible()
    ? {top: insets.top + HEADER_HEIGHT + 8}
    : {bottom: insets.bottom + BOTTOM_OFFSET};
  const durationMs =
    BASE_DURATION_MS * (action ? 3 : 1) +
    text.length * DURATION_PER_CHARACTER_MS;
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(dismiss, durationMs);
    return () => clearTimeout(timer);
  }, [text, durationMs]);

  return (
    <Row
      role="alert"
      gap={12}
      style={[styles.toast, position, {backgroundColor: colors.ink}]}>
      <Column isFlexible style={styles.text}>
        <AppText color="canvas">{text}</AppText>
      </Column>
      {action && (
        <TextButton
          label={action.label}
          color="canvas"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: 12,
    end: 12,
    paddingHorizontal: 16,
    borderRadius: radius.control,
    pointerEvents: 'box-none',
  },
  text: {paddingVertical: 12, pointerEvents: 'none'},
});
