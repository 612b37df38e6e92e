import {detectLanguage, type Language} from '@halqa/contract';
import {useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useAppLanguage} from '../../context/services';
import {getTextStyle, radius} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {Column} from '../basics';
import {Field, useField, type FieldProps} from './Field';

export type TextBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** The language expected while the box is empty. */
  language?: Language;
  focusColor?: ColorName;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  minHeight?: number;
  /** The text again with highlighted spans, drawn behind a multiline input. */
  backdrop?: ReactNode;
};

export function TextBox({
  language,
  focusColor = 'accent',
  hasError,
  leading,
  trailing,
  minHeight = 48,
  backdrop,
  onBlur,
  ...props
}: TextBoxProps) {
  const {colors, isDark} = useAppTheme();
  const appLanguage = useAppLanguage();
  const [isFocused, setFocused] = useState(false);
  const textLanguage = detectLanguage(
    props.value?.slice(0, 500) ?? '',
    language ?? appLanguage,
  );
  const {lineHeight, ...font} = getTextStyle('reading', textLanguage, {
    scale: 0.95,
  });
  // Unlike Text, a TextInput does not swap left and right in a right-to-left layout.
  const textStyle = [
    styles.text,
    font,
    {minHeight, textAlign: textLanguage === 'ar' ? 'right' : 'left'} as const,
    props.multiline && {lineHeight},
  ];
  const activeColor = hasError ? 'danger' : focusColor;
  const isOutlined = isFocused || hasError;

  return (
    <View
      style={[
        styles.box,
        isOutlined && styles.outlinedBox,
        {
          backgroundColor: colors.surface,
          borderColor: colors[isOutlined ? activeColor : 'line'],
        },
      ]}>
      {leading}
      <Column isFlexible>
        {backdrop !== undefined && (
          <Text
            aria-hidden
            textBreakStrategy="simple"
            style={[textStyle, styles.backdrop]}>
            {backdrop}
            {'\n\u200B'}
          </Text>
        )}
        <TextInput
          placeholderTextColor={colors.inkSoft}
          cursorColor={colors[focusColor]}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          scrollEnabled={backdrop === undefined}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            textStyle,
            {color: colors.ink},
            backdrop === undefined
              ? styles.boundedInput
              : StyleSheet.absoluteFill,
          ]}
        />
      </Column>
      {trailing}
    </View>
  );
}

export function TextField({
  name,
  label,
  labelLanguage,
  hint,
  isLabelHidden,
  ...props
}: FieldProps & TextBoxProps & {isLabelHidden?: boolean}) {
  const {value, setValue, onBlur, inputRef, frame} = useField<
    string | null | undefined
  >(name);
  return (
    <Field
      {...frame}
      label={isLabelHidden ? undefined : label}
      labelLanguage={labelLanguage}
      hint={hint}>
      <TextBox
        ref={inputRef}
        aria-label={label}
        value={value ?? ''}
        onChangeText={setValue}
        onBlur={onBlur}
        hasError={Boolean(frame.error)}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  outlinedBox: {padding: 0, borderWidth: 2},
  text: {paddingHorizontal: 12, paddingTop: 10, paddingBottom: 10},
  // Longer text scrolls inside the box, which keeps the cursor above the keyboard.
  boundedInput: {maxHeight: 260},
  backdrop: {color: 'transparent'},
});
