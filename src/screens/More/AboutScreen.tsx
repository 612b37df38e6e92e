import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Mark} from '../../components/basics';
import {Markdown} from '../../components/content/Markdown';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAppLanguage, usePlatform} from '../../context/services';
import {useRouteQuery} from '../../hooks/useRouteQuery';

export function AboutScreen() {
  const {t} = useTranslation();
  const locale = useAppLanguage();
  const {appVersion} = usePlatform().device;
  const {data: page} = useRouteQuery('getPage', {
    params: {name: 'about'},
    query: {locale},
  });
  return (
    <StackScreen title={t('about.title')}>
      <ScrollBody padding={20}>
        <Column gap={4} style={styles.identity}>
          <Mark size={72} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText variant="meta" color="inkSoft">
            {t('about.version', {appVersion})}
          </AppText>
        </Column>
        <Markdown
          source={page?.body || t('about.defaultText')}
          language={page?.body ? page.language : locale}
        />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingVertical: 8},
});
