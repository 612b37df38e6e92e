import {MyApplicationsScreen} from '../screens/Events/MyApplicationsScreen';
import {AlbumScreen} from '../screens/Gallery/AlbumScreen';
import {AlbumsScreen} from '../screens/Gallery/AlbumsScreen';
import {SavedScreen} from '../screens/Home/SavedScreen';
import {AboutScreen} from '../screens/More/AboutScreen';
import {AccountScreen} from '../screens/More/AccountScreen';
import {MoreScreen} from '../screens/More/MoreScreen';
import {PrivacyScreen} from '../screens/More/PrivacyScreen';
import {MyStoriesScreen} from '../screens/Stories/MyStoriesScreen';
import {Group, renderMemberLayout, Screen, Stack} from './stack';

export function MoreStack() {
  return (
    <Stack>
      <Screen name="More" component={MoreScreen} />
      <Screen name="Saved" component={SavedScreen} />
      <Screen name="Albums" component={AlbumsScreen} />
      <Screen name="Album" component={AlbumScreen} />
      <Screen name="Privacy" component={PrivacyScreen} />
      <Screen name="About" component={AboutScreen} />
      <Group screenLayout={renderMemberLayout}>
        <Screen name="Account" component={AccountScreen} />
        <Screen name="MyStories" component={MyStoriesScreen} />
        <Screen name="MyApplications" component={MyApplicationsScreen} />
      </Group>
    </Stack>
  );
}
