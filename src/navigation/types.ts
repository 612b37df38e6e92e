import type {
  Article,
  EditorQuestion,
  FormField,
  Language,
  MediaItem,
  ModerationQueue,
  PageName,
} from '@halqa/contract';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type SignInReason =
  | 'general'
  | 'story'
  | 'report'
  | 'apply'
  | 'quiz'
  | 'notifications'
  | 'expired';

/** A new item gets its id on the phone, and can start from the values in template. */
export type EditorItemParams = {id: string; isNew?: boolean; template?: object};

export type TabName =
  | 'HomeTab'
  | 'EventsTab'
  | 'StoriesTab'
  | 'QuizzesTab'
  | 'MoreTab'
  | 'EditorTab';
export type TabParams = Record<
  TabName,
  {screen: keyof ScreenParams; pop?: boolean} | undefined
>;

/** Every screen. A name that several stacks register opens in the nearest one. */
export type ScreenParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** destination is the root-stack screen that replaces sign-in on success. */
  SignIn: {
    reason: SignInReason;
    destination?: {name: keyof ScreenParams; params?: object};
  };

  Home: undefined;
  Article: {id: string};
  Topic: {id?: string};
  Search: undefined;
  Saved: undefined;
  Notifications: undefined;

  Stories: undefined;
  Story: {id: string; isRevealed?: boolean};
  /** draftId names the draft; storyId is set when an existing story is edited. */
  StoryComposer: {draftId?: string; storyId?: string};
  MyStories: undefined;
  SetPin: undefined;

  Events: undefined;
  Event: {id: string};
  ApplicationForm: {eventId: string};
  MyApplications: undefined;

  Quizzes: undefined;
  QuizPlayer: {id: string};
  QuizResult: {attemptId: string};
  MyResults: undefined;

  Albums: {eventId?: string};
  Album: {id: string};
  MediaViewer: {albumId: string; mediaId: MediaItem['id']};

  More: undefined;
  Account: undefined;
  SetPassword: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  Privacy: undefined;
  About: undefined;

  Desk: undefined;
  EditorArticles: undefined;
  ArticleEditor: EditorItemParams;
  ArticlePreview: {article: Article};
  Moderation: {queue: ModerationQueue};
  EditorEvents: undefined;
  EventEditor: EditorItemParams;
  FormPreview: {fields: FormField[]; language: Language};
  ApplicationEvents: undefined;
  Applications: {eventId: string};
  EditorQuizzes: undefined;
  QuizEditor: EditorItemParams;
  QuizPreview: {title: string; language: Language; questions: EditorQuestion[]};
  QuizStatistics: {id: string};
  EditorAlbums: undefined;
  AlbumEditor: EditorItemParams;
  AlbumMedia: {id: string};
  MediaPreview: ScreenParams['MediaViewer'];
  EditorSettings: undefined;
  EditorTopics: undefined;
  TopicEditor: EditorItemParams;
  PageEditor: {name: PageName};
  Editors: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = StackScreenProps<
  ScreenParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
