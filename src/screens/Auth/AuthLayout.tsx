import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Column, Mark, Row} from '../../components/basics';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {BackButton} from '../../components/layout/StackScreen';

type Props = PropsWithChildren<{
  title: string;
  message: string;
  isCompact?: boolean;
  headerAction?: ReactNode;
}>;

const MIN_HEIGHT_FOR_LARGE_MARK = 700;

export function AuthLayout({
  title,
  message,
  isCompact,
  headerAction,
  children,
}: Props) {
  const hasLargeMark =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_MARK && !isCompact;
  return (
    <>
      <Row style={[styles.header, {marginTop: useSafeAreaInsets().top}]}>
        <BackButton isModal background="surface" />
        {headerAction}
      </Row>
      <ScrollBody padding={28}>
        <Column
          gap={8}
          style={[styles.intro, hasLargeMark && styles.spaciousIntro]}>
          <Mark size={hasLargeMark ? 88 : 52} />
          <AppText
            role="heading"
            variant={hasLargeMark ? 'display' : 'title'}
            isCentered>
            {title}
          </AppText>
          <AppText variant="action" weight="regular" color="inkSoft" isCentered>
            {message}
          </AppText>
        </Column>
        {children}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingTop: 12,
  },
  intro: {alignItems: 'center', marginTop: -16},
  spaciousIntro: {marginTop: 24, marginBottom: 12},
});
