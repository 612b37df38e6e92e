import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {DateTimePickerProps} from '../services/platform';
import {darkPalette, lightPalette} from '../theme/palette';
import {formatWallClock, parseWallClock, PICKER_TIME_ZONE} from './wallClock';

type PanelButtonProps = {
  label: string;
  color: string;
  backgroundColor: string;
  onPress: () => void;
};

function PanelButton({
  label,
  color,
  backgroundColor,
  onPress,
}: PanelButtonProps) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        {backgroundColor},
        pressed && styles.pressed,
      ]}>
      <Text style={[styles.buttonLabel, {color}]}>{label}</Text>
    </Pressable>
  );
}

/** The iOS date or time wheel in a bottom panel. */
export function DateTimePanel({
  mode,
  value,
  language,
  isDark,
  labels,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selectedDate, setSelectedDate] = useState(() => parseWallClock(value));
  const insets = useSafeAreaInsets();
  const palette = isDark ? darkPalette : lightPalette;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, {backgroundColor: palette.scrim}]}>
        <Pressable accessible={false} onPress={onCancel} style={styles.fill} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[
            styles.panel,
            {backgroundColor: palette.surface, paddingBottom: insets.bottom},
          ]}>
          <Text
            accessibilityRole="header"
            style={[styles.title, {color: palette.ink}]}>
            {labels.title}
          </Text>
          <NativeDateTimePicker
            mode={mode}
            display="spinner"
            value={selectedDate}
            timeZoneName={PICKER_TIME_ZONE}
            locale={`${language}@calendar=gregorian;numbers=latn`}
            themeVariant={isDark ? 'dark' : 'light'}
            textColor={palette.ink}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
          <View style={styles.actions}>
            <PanelButton
              label={labels.cancel}
              color={palette.ink}
              backgroundColor={palette.raised}
              onPress={onCancel}
            />
            <PanelButton
              label={labels.confirm}
              color={palette.onAccent}
              backgroundColor={palette.accent}
              onPress={() => onConfirm(formatWallClock(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  panel: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    paddingHorizontal: 16,
    paddingTop: 20,
  },
  title: {
    fontFamily: 'IBMPlexSansArabic-Bold',
    fontSize: 18,
    lineHeight: 30,
    textAlign: 'center',
  },
  picker: {alignSelf: 'center'},
  actions: {flexDirection: 'row', gap: 12, paddingBottom: 16, paddingTop: 8},
  button: {
    borderRadius: 12,
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 12,
  },
  pressed: {opacity: 0.7},
  buttonLabel: {
    fontFamily: 'IBMPlexSansArabic-SemiBold',
    fontSize: 15,
    lineHeight: 25,
    textAlign: 'center',
  },
});
