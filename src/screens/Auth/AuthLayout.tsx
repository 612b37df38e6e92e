import {getOtherLanguage} from '@halqa/contract';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Column, Mark, PillButton, Row} from '../../components/basics';
import {LanguagesIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {BackButton, ScreenFrame} from '../../components/layout/StackScreen';
import {useAppLanguage, useServices} from '../../context/services';
import {applyLanguage} from '../../services/language';

type Props = PropsWithChildren<{
  title: string;
  message: string;
  isCompact?: boolean;
}>;

const MIN_HEIGHT_FOR_LARGE_MARK = 700;

export function AuthLayout({title, message, isCompact, children}: Props) {
  const {t} = useTranslation();
  const services = useServices();
  const otherLanguage = getOtherLanguage(useAppLanguage());
  const hasLargeMark =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_MARK && !isCompact;
  return (
    <ScreenFrame>
      <Row style={[styles.header, {marginTop: useSafeAreaInsets().top}]}>
        <BackButton isModal background="surface" />
        <PillButton
          icon={LanguagesIcon}
          label={t(`language.ownNames.${otherLanguage}`)}
          onPress={() => applyLanguage(services, otherLanguage)}
        />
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
    </ScreenFrame>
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
