import {SetPasswordScreen} from '../screens/Auth/SetPasswordScreen';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {AlbumEditorScreen} from '../screens/Editor/albums/AlbumEditorScreen';
import {AlbumMediaScreen} from '../screens/Editor/albums/AlbumMediaScreen';
import {MediaPreviewScreen} from '../screens/Editor/albums/MediaPreviewScreen';
import {ApplicationsScreen} from '../screens/Editor/applications/ApplicationsScreen';
import {ArticleEditorScreen} from '../screens/Editor/articles/ArticleEditorScreen';
import {ArticlePreviewScreen} from '../screens/Editor/articles/ArticlePreviewScreen';
import {EventEditorScreen} from '../screens/Editor/events/EventEditorScreen';
import {FormPreviewScreen} from '../screens/Editor/events/FormPreviewScreen';
import {ModerationScreen} from '../screens/Editor/moderation/ModerationScreen';
import {QuizEditorScreen} from '../screens/Editor/quizzes/QuizEditorScreen';
import {QuizPreviewScreen} from '../screens/Editor/quizzes/QuizPreviewScreen';
import {QuizStatisticsScreen} from '../screens/Editor/quizzes/QuizStatisticsScreen';
import {EditorsScreen} from '../screens/Editor/settings/EditorsScreen';
import {PageEditorScreen} from '../screens/Editor/settings/PageEditorScreen';
import {TopicEditorScreen} from '../screens/Editor/settings/TopicEditorScreen';
import {ApplicationFormScreen} from '../screens/Events/ApplicationFormScreen';
import {EventScreen} from '../screens/Events/EventScreen';
import {MyApplicationsScreen} from '../screens/Events/MyApplicationsScreen';
import {AlbumScreen} from '../screens/Gallery/AlbumScreen';
import {AlbumsScreen} from '../screens/Gallery/AlbumsScreen';
import {MediaViewerScreen} from '../screens/Gallery/MediaViewerScreen';
import {ArticleScreen} from '../screens/Home/ArticleScreen';
import {SearchScreen} from '../screens/Home/SearchScreen';
import {TopicScreen} from '../screens/Home/TopicScreen';
import {DeleteAccountScreen} from '../screens/More/DeleteAccountScreen';
import {HelpScreen} from '../screens/More/HelpScreen';
import {QuizPlayerScreen} from '../screens/Quizzes/QuizPlayerScreen';
import {QuizResultScreen} from '../screens/Quizzes/QuizResultScreen';
import {MyStoriesScreen} from '../screens/Stories/MyStoriesScreen';
import {SetPinScreen} from '../screens/Stories/SetPinScreen';
import {StoryComposerScreen} from '../screens/Stories/StoryComposerScreen';
import {StoryScreen} from '../screens/Stories/StoryScreen';
import {
  Group,
  renderEditorLayout,
  renderMemberLayout,
  Screen,
  Stack,
  useAnimationOptions,
} from './stack';
import {Tabs} from './Tabs';

/** Screens that cover the tab bar, and the lists that those screens link to. */
export function RootStack() {
  const modalOptions = {
    ...useAnimationOptions('slide_from_bottom'),
    gestureEnabled: false,
  };
  return (
    <Stack>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Article" component={ArticleScreen} />
      <Screen name="Story" component={StoryScreen} />
      <Screen name="Event" component={EventScreen} />
      <Screen name="Search" component={SearchScreen} />
      <Screen name="Help" component={HelpScreen} />
      <Screen name="Topic" component={TopicScreen} />
      <Screen name="Albums" component={AlbumsScreen} />
      <Screen name="Album" component={AlbumScreen} />
      <Group screenLayout={renderMemberLayout}>
        <Screen name="ApplicationForm" component={ApplicationFormScreen} />
        <Screen name="MyStories" component={MyStoriesScreen} />
        <Screen name="MyApplications" component={MyApplicationsScreen} />
        <Screen name="SetPassword" component={SetPasswordScreen} />
        <Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Group>
      <Group screenLayout={renderEditorLayout}>
        <Screen name="Moderation" component={ModerationScreen} />
        <Screen name="Applications" component={ApplicationsScreen} />
        <Screen name="QuizStatistics" component={QuizStatisticsScreen} />
        <Screen name="AlbumMedia" component={AlbumMediaScreen} />
        <Screen name="Editors" component={EditorsScreen} />
        <Screen name="ArticlePreview" component={ArticlePreviewScreen} />
        <Screen name="FormPreview" component={FormPreviewScreen} />
        <Screen name="QuizPreview" component={QuizPreviewScreen} />
      </Group>
      <Group screenOptions={modalOptions}>
        <Screen name="SignIn" component={SignInScreen} />
        <Screen name="QuizPlayer" component={QuizPlayerScreen} />
        <Screen name="QuizResult" component={QuizResultScreen} />
        <Screen name="MediaViewer" component={MediaViewerScreen} />
      </Group>
      <Group screenOptions={modalOptions} screenLayout={renderMemberLayout}>
        <Screen name="StoryComposer" component={StoryComposerScreen} />
        <Screen name="SetPin" component={SetPinScreen} />
      </Group>
      <Group screenOptions={modalOptions} screenLayout={renderEditorLayout}>
        <Screen name="ArticleEditor" component={ArticleEditorScreen} />
        <Screen name="EventEditor" component={EventEditorScreen} />
        <Screen name="QuizEditor" component={QuizEditorScreen} />
        <Screen name="AlbumEditor" component={AlbumEditorScreen} />
        <Screen name="MediaPreview" component={MediaPreviewScreen} />
        <Screen name="TopicEditor" component={TopicEditorScreen} />
        <Screen name="PageEditor" component={PageEditorScreen} />
      </Group>
    </Stack>
  );
}
