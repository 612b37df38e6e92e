import {CommonActions, type NavigationAction} from '@react-navigation/native';
import type {PushPayload} from '../services/platform';
import type {ScreenParams, TabName} from './types';

type Navigation = {dispatch(action: NavigationAction): void};
type Target = {
  screen: keyof ScreenParams;
  tab: TabName;
  list: keyof ScreenParams;
};

const EVENT: Target = {screen: 'Event', tab: 'EventsTab', list: 'Events'};
const ARTICLE: Target = {screen: 'Article', tab: 'HomeTab', list: 'Home'};

const TARGETS = new Map<string, Target>([
  ['quiz', {screen: 'QuizPlayer', tab: 'QuizzesTab', list: 'Quizzes'}],
  ['story', {screen: 'Story', tab: 'StoriesTab', list: 'Stories'}],
  ['album', {...EVENT, screen: 'Album'}],
  ['article', ARTICLE],
  ['post', ARTICLE],
  ['event', EVENT],
  ['reminder', EVENT],
  ['changed', EVENT],
  ['cancelled', EVENT],
  ['application', EVENT],
]);

/** halqa://quiz/ID opens what the notification {type: "quiz", id: ID} opens. */
export function parseLink(url: string): PushPayload | null {
  const [, type, id] =
    /^halqa:\/\/(\w+)\/([\w-]+)/.exec(url.trim().toLowerCase()) ?? [];
  return type && id ? {type, id} : null;
}

export function openItem(navigation: Navigation, {type, id}: PushPayload) {
  const target = TARGETS.get(type);
  if (target) {
    navigation.dispatch(CommonActions.navigate(target.screen, {id}));
  } else if (type === 'moderation') {
    navigation.dispatch(
      CommonActions.navigate('Moderation', {
        queue: id === 'reported' ? id : 'pending',
      }),
    );
  }
}

/** Opens the item on top of its own list, so that Back leads there. */
export function openTarget(navigation: Navigation, payload: PushPayload) {
  const target = TARGETS.get(payload.type);
  if (target) {
    navigation.dispatch(
      CommonActions.navigate(
        'Tabs',
        {screen: target.tab, params: {screen: target.list, pop: true}},
        {pop: true},
      ),
    );
  }
  openItem(navigation, payload);
}
