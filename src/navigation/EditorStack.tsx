import {EditorAlbumsScreen} from '../screens/Editor/albums/EditorAlbumsScreen';
import {ApplicationEventsScreen} from '../screens/Editor/applications/ApplicationEventsScreen';
import {EditorArticlesScreen} from '../screens/Editor/articles/EditorArticlesScreen';
import {DeskScreen} from '../screens/Editor/desk/DeskScreen';
import {EditorEventsScreen} from '../screens/Editor/events/EditorEventsScreen';
import {EditorQuizzesScreen} from '../screens/Editor/quizzes/EditorQuizzesScreen';
import {EditorSettingsScreen} from '../screens/Editor/settings/EditorSettingsScreen';
import {EditorTopicsScreen} from '../screens/Editor/settings/EditorTopicsScreen';
import {Screen, Stack} from './stack';

export function EditorStack() {
  return (
    <Stack>
      <Screen name="Desk" component={DeskScreen} />
      <Screen name="EditorArticles" component={EditorArticlesScreen} />
      <Screen name="EditorEvents" component={EditorEventsScreen} />
      <Screen name="ApplicationEvents" component={ApplicationEventsScreen} />
      <Screen name="EditorQuizzes" component={EditorQuizzesScreen} />
      <Screen name="EditorAlbums" component={EditorAlbumsScreen} />
      <Screen name="EditorSettings" component={EditorSettingsScreen} />
      <Screen name="EditorTopics" component={EditorTopicsScreen} />
    </Stack>
  );
}
