import {
  languages,
  truncateText,
  type Language,
  type Overview,
} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {LanguagesIcon, PencilIcon, PlusIcon} from '../../../components/icons';
import type {MenuOption} from '../../../components/overlays/MenuSheet';
import {useOverlays} from '../../../context/overlays';
import {useFormats} from '../../../hooks/useFormats';
import {createId} from '../../../utils/createId';
import {getDefaultScheduleTime} from '../articles/articleKind';
import {useTranslateArticle} from '../articles/useTranslateArticle';

export type Day = Overview['week'][number];

const TITLE_LENGTH = 60;

export function listMissingLanguages({posts}: Day): Language[] {
  return languages.filter(
    language => !posts.some(post => post.language === language),
  );
}

/** The menu of one day: edit its posts, or fill a language that it lacks. */
export function useDayMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {chooseOption} = useOverlays();
  const {formatDate} = useFormats();
  const translateArticle = useTranslateArticle();

  return async function openDayMenu(day: Day, {isToday}: {isToday: boolean}) {
    const missingLanguages = listMissingLanguages(day);
    const schedule = isToday
      ? {}
      : {timing: 'later', scheduledAt: getDefaultScheduleTime(moment(day.day))};
    const options: MenuOption<() => void>[] = [
      ...day.posts.map(({id, title, language}) => ({
        value: () => navigation.navigate('ArticleEditor', {id}),
        icon: PencilIcon,
        label: truncateText(title, TITLE_LENGTH),
        description: t(`language.names.${language}`),
      })),
      ...missingLanguages.flatMap(language =>
        day.posts.map(({id, title}) => ({
          value: () => translateArticle(id),
          icon: LanguagesIcon,
          color: 'accent' as const,
          label: t(`desk.translateInto.${language}`),
          description:
            day.posts.length > 1
              ? truncateText(title, TITLE_LENGTH)
              : undefined,
        })),
      ),
      ...missingLanguages.map(language => ({
        value: () =>
          navigation.navigate('ArticleEditor', {
            id: createId(),
            isNew: true,
            template: {language, ...schedule},
          }),
        icon: PlusIcon,
        color: 'accent' as const,
        label: t(`desk.writeIn.${language}`),
      })),
    ];
    const action = await chooseOption({
      title: formatDate(day.day, 'weekdayAndDate'),
      options,
    });
    action?.();
  };
}
