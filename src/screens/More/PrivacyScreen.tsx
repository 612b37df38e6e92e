import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, IconDisc, Row} from '../../components/basics';
import {Paragraphs} from '../../components/content/Paragraphs';
import {
  EyeIcon,
  EyeOffIcon,
  LockIcon,
  ShieldCheckIcon,
  TriangleAlertIcon,
} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAppLanguage} from '../../context/services';

const SECTIONS = [
  {name: 'promise', icon: ShieldCheckIcon, color: 'story'},
  {name: 'limits', icon: TriangleAlertIcon, color: 'warn'},
  {name: 'sharedPhone', icon: LockIcon, color: 'accent'},
  {name: 'editors', icon: EyeIcon, color: 'accent'},
  {name: 'tracking', icon: EyeOffIcon, color: 'ok'},
] as const;

export function PrivacyScreen() {
  const {t} = useTranslation();
  const language = useAppLanguage();
  return (
    <StackScreen title={t('privacy.title')}>
      <ScrollBody gap={12} padding={12}>
        {SECTIONS.map(({name, icon, color}) => (
          <Card key={name} gap={12}>
            <Row gap={12}>
              <IconDisc icon={icon} color={color} />
              <Column isFlexible>
                <AppText role="heading" variant="heading">
                  {t(`privacy.${name}.title`)}
                </AppText>
              </Column>
            </Row>
            <Paragraphs text={t(`privacy.${name}.text`)} language={language} />
          </Card>
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
