import {useNavigation} from '@react-navigation/native';
import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../context/appTheme';
import {useBottomInset} from '../../context/bars';
import {HEADER_HEIGHT, TOUCH_TARGET} from '../../theme/metrics';
import {AppText, Column, IconButton, Row} from '../basics';
import {ArrowLeftIcon, XIcon} from '../icons';

type FrameProps = PropsWithChildren<{footer?: ReactNode}>;

type Props = FrameProps & {
  title: string;
  /** Replaces the title, as a search field does. */
  titleView?: ReactNode;
  isModal?: boolean;
  actions?: ReactNode;
};

/**
 * Keeps content and footer clear of the keyboard, the tab bar and the home bar.
 * It misses a keyboard that is open when it mounts, so a screen's steps share one frame.
 */
export function ScreenFrame({footer, children}: FrameProps) {
  const {colors} = useAppTheme();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <Column isFlexible>{children}</Column>
      <View
        style={[
          {paddingBottom: bottomInset},
          Boolean(footer) && {backgroundColor: colors.surface},
        ]}>
        {footer ? (
          <View style={[styles.footer, {borderColor: colors.line}]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function BackButton({
  isModal,
  background,
}: {
  isModal?: boolean;
  background?: 'surface' | 'scrim';
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? XIcon : ArrowLeftIcon}
      label={t(isModal ? 'common.close' : 'common.back')}
      background={background}
      onPress={navigation.goBack}
    />
  );
}

export function StackScreen({
  title,
  titleView,
  isModal,
  actions,
  footer,
  children,
}: Props) {
  const {colors} = useAppTheme();
  const {top} = useSafeAreaInsets();
  return (
    <ScreenFrame footer={footer}>
      <Row
        gap={4}
        style={[
          styles.header,
          {
            height: HEADER_HEIGHT + top,
            paddingTop: top,
            backgroundColor: colors.surface,
            borderColor: colors.line,
          },
        ]}>
        <Row style={!titleView && styles.side}>
          <BackButton isModal={isModal} />
        </Row>
        {titleView ?? (
          <>
            <AppText
              role="heading"
              variant="heading"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}>
              {title}
            </AppText>
            <View style={styles.side}>
              <Row gap={0} style={styles.actions}>
                {actions}
              </Row>
            </View>
          </>
        )}
      </Row>
      {children}
    </ScreenFrame>
  );
}

/** Buttons of equal width, which stack when their labels do not fit side by side. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <Row isWrapping>
      {Children.map(
        children,
        child => child && <View style={styles.buttonCell}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {paddingHorizontal: 8, borderBottomWidth: 1},
  side: {flexGrow: 1},
  title: {flexShrink: 1},
  // As wide as the back button even when empty, which centres the title.
  actions: {minWidth: TOUCH_TARGET, justifyContent: 'flex-end'},
  footer: {
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
  buttonCell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
