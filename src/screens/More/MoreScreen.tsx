import {languages} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
} from '../../components/basics';
import {
  ALargeSmallIcon,
  ChevronRightIcon,
  InfoIcon,
  LanguagesIcon,
  LifeBuoyIcon,
  LogOutIcon,
  ShieldCheckIcon,
  SunMoonIcon,
  UserIcon,
} from '../../components/icons';
import {TabScreen} from '../../components/layout/TabScreen';
import {TabScrollBody} from '../../components/layout/TabScrollBody';
import {useOverlays} from '../../context/overlays';
import {
  useAppLanguage,
  useAppSelector,
  useMember,
  useServices,
} from '../../context/services';
import {useSignOut} from '../../hooks/useSignOut';
import {useTextSizeMenu} from '../../hooks/useTextSizeMenu';
import type {ScreenProps} from '../../navigation/types';
import {applyLanguage} from '../../services/language';
import {themeChoices, updateSettings} from '../../store/settings';
import {isolateLeftToRight} from '../../utils/textDirection';
import {NotificationToggles} from './NotificationToggles';
import {ShortcutTiles} from './ShortcutTiles';

export function MoreScreen({navigation}: ScreenProps<'More'>) {
  const {t} = useTranslation();
  const services = useServices();
  const {chooseOption} = useOverlays();
  const member = useMember();
  const language = useAppLanguage();
  const {theme, textSize} = useAppSelector(state => state.settings);
  const openTextSizeMenu = useTextSizeMenu();
  const signOut = useSignOut('thisPhone');

  async function chooseLanguage() {
    const choice = await chooseOption({
      title: t('more.language'),
      message: t('more.languageMessage'),
      options: languages.map(value => ({
        value,
        label: t(`language.ownNames.${value}`),
      })),
      selected: language,
    });
    await applyLanguage(services, choice ?? language);
  }

  async function chooseTheme() {
    const choice = await chooseOption({
      title: t('more.theme'),
      options: themeChoices.map(value => ({
        value,
        label: t(`more.themes.${value}`),
      })),
      selected: theme,
    });
    services.store.dispatch(updateSettings({theme: choice ?? theme}));
  }

  return (
    <TabScreen title={t('tabs.MoreTab')}>
      <TabScrollBody>
        <Card
          onPress={() =>
            member
              ? navigation.navigate('Account')
              : navigation.navigate('SignIn', {reason: 'general'})
          }>
          <Row gap={12}>
            <IconDisc icon={UserIcon} size={44} />
            <Column isFlexible>
              <AppText variant="action" weight="bold">
                {t(member ? 'account.title' : 'auth.signIn')}
              </AppText>
              <AppText variant="meta" color="inkSoft">
                {member
                  ? isolateLeftToRight(member.email)
                  : t('more.signInHint')}
              </AppText>
            </Column>
            <Icon icon={ChevronRightIcon} size={18} />
          </Row>
        </Card>
        <ShortcutTiles />
        <RowGroup>
          <ListRow
            icon={LanguagesIcon}
            label={t('more.language')}
            value={t(`language.ownNames.${language}`)}
            onPress={chooseLanguage}
          />
          <ListRow
            icon={SunMoonIcon}
            label={t('more.theme')}
            value={t(`more.themes.${theme}`)}
            onPress={chooseTheme}
          />
          <ListRow
            icon={ALargeSmallIcon}
            label={t('reading.textSize')}
            value={t(`reading.textSizes.${textSize}`)}
            onPress={openTextSizeMenu}
          />
        </RowGroup>
        <NotificationToggles />
        <RowGroup>
          <ListRow
            icon={LifeBuoyIcon}
            label={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon={ShieldCheckIcon}
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={InfoIcon}
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          {member && (
            <ListRow
              icon={LogOutIcon}
              label={t('account.signOut')}
              hasChevron={false}
              onPress={signOut.run}
            />
          )}
        </RowGroup>
      </TabScrollBody>
    </TabScreen>
  );
}
