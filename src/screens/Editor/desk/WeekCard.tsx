import {useNavigation} from '@react-navigation/native';
import moment, {type Moment} from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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
  PlusIcon,
} from '../../../components/icons';
import {useAppTheme} from '../../../context/appTheme';
import {useFormats} from '../../../hooks/useFormats';
import {radius} from '../../../theme/metrics';
import {createId} from '../../../utils/createId';
import {listMissingLanguages, useDayMenu, type Day} from './useDayMenu';

type Props = {
  /** Empty until the overview has loaded. */
  week: Day[];
};

const DAYS_PER_WEEK = 7;
const DISC_SIZE = 36;

const DAY_STYLES = {
  empty: {icon: PlusIcon, color: 'inkSoft'},
  partial: {icon: LanguagesIcon, color: 'warn'},
  scheduled: {icon: ClockIcon, color: 'accent'},
  published: {icon: CheckIcon, color: 'ok'},
} as const;

function getDayState(day: Day): keyof typeof DAY_STYLES {
  if (listMissingLanguages(day).length > 0) {
    return day.posts.length === 0 ? 'empty' : 'partial';
  }
  return day.posts.some(post => post.isScheduled) ? 'scheduled' : 'published';
}

function WeekdayLabel({date}: {date: Moment | string}) {
  const {formatDate} = useFormats();
  return (
    <AppText
      variant="caption"
      weight="regular"
      color="inkSoft"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}>
      {formatDate(date, 'weekday')}
    </AppText>
  );
}

/** As tall as the loaded week, so that the button under it does not move. */
function WeekSkeleton() {
  const {colors} = useAppTheme();
  return Array.from({length: DAYS_PER_WEEK}, (_, index) => (
    <View key={index} aria-hidden style={styles.day}>
      <WeekdayLabel date={moment().add(index, 'days')} />
      <View style={[styles.emptyDisc, {backgroundColor: colors.raised}]} />
    </View>
  ));
}

export function WeekCard({week}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openDayMenu = useDayMenu();
  const {formatDate} = useFormats();
  const incompleteCount = week.filter(
    day => listMissingLanguages(day).length > 0,
  ).length;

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
        {week.length === 0 && <WeekSkeleton />}
        {week.map((day, index) => {
          const state = getDayState(day);
          return (
            <Touchable
              key={day.day}
              aria-label={`${formatDate(day.day, 'weekday')} ${formatDate(day.day, 'dayAndMonth')}: ${t(`desk.dayStates.${state}`)}`}
              onPress={() => openDayMenu(day, {isToday: index === 0})}
              style={styles.day}>
              <WeekdayLabel date={day.day} />
              <IconDisc {...DAY_STYLES[state]} size={DISC_SIZE} />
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
  emptyDisc: {width: DISC_SIZE, height: DISC_SIZE, borderRadius: radius.round},
});
