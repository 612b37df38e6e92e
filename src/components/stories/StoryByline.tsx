import type {StoryContent} from '@halqa/contract';
import moment from 'moment';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useFormats} from '../../hooks/useFormats';
import {useTopics} from '../../hooks/useTopics';
import {joinDetails} from '../../i18n/formats';
import {radius} from '../../theme/metrics';
import {AppText, Column, IconDisc, Row} from '../basics';
import {FeatherIcon} from '../icons';

type Props = PropsWithChildren<{
  story: StoryContent;
  day: string;
  showsLanguage?: boolean;
}>;

export function StoryByline({story, day, showsLanguage, children}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatDay} = useFormats();
  const topic = useTopics().findTopic(story.topic);
  return (
    <Row gap={12}>
      <View style={[styles.ring, {borderColor: colors.story}]}>
        <IconDisc icon={FeatherIcon} color="story" />
      </View>
      <Column isFlexible>
        <AppText variant="action">{t('stories.anonymous')}</AppText>
        <AppText variant="meta" color="inkSoft">
          {joinDetails(
            topic?.name,
            showsLanguage && t(`language.names.${story.language}`),
            formatDay(moment.utc(day)),
          )}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {borderWidth: 2, borderRadius: radius.round},
});
