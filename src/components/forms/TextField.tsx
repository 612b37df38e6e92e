import {detectLanguage, type Language} from '@halqa/contract';
import {useEffect, useRef, useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useAppLanguage, usePlatform} from '../../context/services';
import {getTextStyle, radius} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {Column, getAlignmentStyle} from '../basics';
import {useViewport} from '../layout/ScrollBody';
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

const MIN_HEIGHT = 48;
const MAX_HEIGHT = 260;
const VIEWPORT_MARGIN = 16;
// The input and its backdrop must break their lines at the same words.
const TEXT_BREAK_STRATEGY = 'simple';
const LANGUAGE_SAMPLE_LENGTH = 500;
// A URL's letters would outnumber those of a short Arabic text.
const MARKDOWN_LINK_TARGET = /\]\([^)]*/g;

/** One line of prose, such as a title, wraps as it grows but takes no line break. */
function getWrappingProps(props: TextInputProps): TextInputProps {
  const isProseLine =
    !props.multiline &&
    (props.inputMode ?? 'text') === 'text' &&
    props.keyboardType === undefined &&
    props.secureTextEntry === undefined;
  return isProseLine
    ? {
        multiline: true,
        submitBehavior: 'blurAndSubmit',
        enterKeyHint: props.enterKeyHint ?? 'done',
        onChangeText: text => props.onChangeText?.(text.replace(/\n/g, ' ')),
      }
    : {};
}

export function TextBox({
  language,
  focusColor = 'accent',
  hasError,
  leading,
  trailing,
  minHeight = MIN_HEIGHT,
  backdrop,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const props = {...inputProps, ...getWrappingProps(inputProps)};
  const {colors, isDark} = useAppTheme();
  const appLanguage = useAppLanguage();
  const {direction} = usePlatform().layout;
  const viewport = useViewport();
  const boxRef = useRef<View>(null);
  const [isFocused, setFocused] = useState(false);
  const textLanguage = detectLanguage(
    props.value
      ?.slice(0, LANGUAGE_SAMPLE_LENGTH)
      .replace(MARKDOWN_LINK_TARGET, '') ?? '',
    language ?? appLanguage,
  );
  const {lineHeight, ...font} = getTextStyle('reading', textLanguage, {
    scale: 0.95,
  });
  const textStyle = [styles.text, font, props.multiline && {lineHeight}];
  // Unlike Text, a TextInput does not swap left and right in a right-to-left layout.
  const textAlign = textLanguage === 'ar' ? 'right' : 'left';
  const activeColor = hasError ? 'danger' : focusColor;
  const isOutlined = isFocused || hasError;

  // A box with a backdrop grows with its text, and the system follows its cursor.
  // Any other scrolls its own text, so all of it must fit above the keyboard.
  const isBounded = backdrop === undefined;
  const maxHeight = Math.max(
    MIN_HEIGHT,
    Math.min(MAX_HEIGHT, viewport.height - VIEWPORT_MARGIN),
  );
  useEffect(() => {
    if (isFocused && isBounded) {
      viewport.revealView(boxRef.current);
    }
  }, [isFocused, isBounded, viewport]);

  return (
    <View
      ref={boxRef}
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
        {!isBounded && (
          <Text
            aria-hidden
            textBreakStrategy={TEXT_BREAK_STRATEGY}
            style={[
              textStyle,
              styles.backdrop,
              getAlignmentStyle(textLanguage, direction),
              {minHeight},
            ]}>
            {backdrop}
            {'\n\u200B'}
          </Text>
        )}
        <TextInput
          placeholderTextColor={colors.inkSoft}
          cursorColor={colors[focusColor]}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          scrollEnabled={isBounded}
          textBreakStrategy={TEXT_BREAK_STRATEGY}
          {...props}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            textStyle,
            {color: colors.ink, textAlign},
            isBounded
              ? {minHeight: Math.min(minHeight, maxHeight), maxHeight}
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
        accessibilityHint={frame.error ?? hint}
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
  // On Android, 'transparent' is the integer 0, which means no colour and draws black.
  backdrop: {color: '#FFFFFF00'},
});
