import {languages, type Language, type Overview} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Button,
  Card,
  IconDisc,
  Row,
  Touchable,
} from '../../../components/basics';
import {
  CheckIcon,
  ClockIcon,
  LanguagesIcon,
  PencilIcon,
  PlusIcon,
} from '../../../components/icons';
import type {MenuOption} from '../../../components/overlays/MenuSheet';
import {useOverlays} from '../../../context/overlays';
import {useFormats} from '../../../hooks/useFormats';
import type {EditorItemParams} from '../../../navigation/types';
import {createId} from '../../../utils/createId';

type Day = Overview['week'][number];
type Props = {week: Day[]};

const DEFAULT_PUBLISHING_TIME = '09:00';

const DAY_STYLES = {
  empty: {icon: PlusIcon, color: 'inkSoft'},
  partial: {icon: LanguagesIcon, color: 'warn'},
  scheduled: {icon: ClockIcon, color: 'accent'},
  published: {icon: CheckIcon, color: 'ok'},
} as const;

function listMissingLanguages({posts}: Day): Language[] {
  return languages.filter(
    language => !posts.some(post => post.language === language),
  );
}

function getDayState(day: Day): keyof typeof DAY_STYLES {
  if (listMissingLanguages(day).length > 0) {
    return day.posts.length === 0 ? 'empty' : 'partial';
  }
  return day.posts.some(post => post.isScheduled) ? 'scheduled' : 'published';
}

export function WeekCard({week}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {chooseOption} = useOverlays();
  const {formatDate} = useFormats();
  const incompleteCount = week.filter(
    day => listMissingLanguages(day).length > 0,
  ).length;

  async function openDay(day: Day) {
    const schedule =
      day === week[0]
        ? {}
        : {
            timing: 'later',
            scheduledAt: `${day.day}T${DEFAULT_PUBLISHING_TIME}`,
          };
    const options: MenuOption<EditorItemParams>[] = [
      ...day.posts.map(({id, title, language}) => ({
        value: {id},
        icon: PencilIcon,
        label: title,
        description: t(`language.names.${language}`),
      })),
      ...listMissingLanguages(day).map(language => ({
        value: {id: createId(), isNew: true, template: {language, ...schedule}},
        icon: PlusIcon,
        color: 'accent' as const,
        label: t(`desk.writeIn.${language}`),
      })),
    ];
    const params = await chooseOption({
      title: formatDate(day.day, 'weekdayAndDate'),
      options,
    });
    if (params) {
      navigation.navigate('ArticleEditor', params);
    }
  }

  return (
    <Card gap={12} padding={12}>
      <Row isWrapping style={styles.heading}>
        <AppText role="heading" variant="action">
          {t('desk.dailyPosts')}
        </AppText>
        {week.length > 0 &&
          (incompleteCount > 0 ? (
            <Badge
              color="warn"
              label={t('desk.daysNeedPost', {count: incompleteCount})}
            />
          ) : (
            <Badge color="ok" label={t('desk.weekReady')} />
          ))}
      </Row>
      <Row gap={0}>
        {week.map(day => {
          const state = getDayState(day);
          return (
            <Touchable
              key={day.day}
              aria-label={`${formatDate(day.day, 'weekdayAndDate')}: ${t(`desk.dayStates.${state}`)}`}
              onPress={() => openDay(day)}
              style={styles.day}>
              <AppText
                variant="caption"
                weight="regular"
                color="inkSoft"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}>
                {formatDate(day.day, 'weekday')}
              </AppText>
              <IconDisc {...DAY_STYLES[state]} size={36} />
            </Touchable>
          );
        })}
      </Row>
      <Button
        icon={PlusIcon}
        label={t('articleEditor.newPost')}
        onPress={() =>
          navigation.navigate('ArticleEditor', {id: createId(), isNew: true})
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between', paddingHorizontal: 4},
  day: {flex: 1, alignItems: 'center', gap: 4},
});
