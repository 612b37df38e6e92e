import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  IconDisc,
  Notice,
  Row,
} from '../../components/basics';
import {Markdown} from '../../components/content/Markdown';
import {LifeBuoyIcon, PhoneIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAppLanguage} from '../../context/services';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useRouteQuery} from '../../hooks/useRouteQuery';
import {isolateLeftToRight} from '../../utils/textDirection';

function createPhoneUrl(phone: string): string {
  const dialString = phone.replace(/[^\d+*#]/g, '');
  return `tel:${dialString.replace(/#/g, '%23')}`;
}

export function HelpScreen() {
  const {t} = useTranslation();
  const locale = useAppLanguage();
  const openLink = useOpenLink();
  const {data: page} = useRouteQuery('getPage', {
    params: {name: 'help'},
    query: {locale},
  });
  return (
    <StackScreen title={t('help.title')}>
      <ScrollBody>
        <Notice
          color="story"
          icon={LifeBuoyIcon}
          lead={t('help.emergencyLead')}
          text={t('help.emergency')}
        />
        {page?.contacts.map(({name, details, phone}, index) => (
          <Card key={index} onPress={() => openLink(createPhoneUrl(phone))}>
            <Row gap={12}>
              <Column isFlexible>
                <AppText variant="action">{name}</AppText>
                {details ? (
                  <AppText variant="meta" color="inkSoft">
                    {details}
                  </AppText>
                ) : null}
                <AppText variant="label" color="ok">
                  {t('help.call', {phone: isolateLeftToRight(phone)})}
                </AppText>
              </Column>
              <IconDisc icon={PhoneIcon} color="ok" size={44} />
            </Row>
          </Card>
        ))}
        <Markdown
          source={page?.body || t('help.generalAdvice')}
          language={page?.body ? page.language : locale}
        />
      </ScrollBody>
    </StackScreen>
  );
}
