import {EventsScreen} from '../screens/Events/EventsScreen';
import {MyApplicationsScreen} from '../screens/Events/MyApplicationsScreen';
import {AlbumScreen} from '../screens/Gallery/AlbumScreen';
import {AlbumsScreen} from '../screens/Gallery/AlbumsScreen';
import {Group, renderMemberLayout, Screen, Stack} from './stack';

export function EventsStack() {
  return (
    <Stack>
      <Screen name="Events" component={EventsScreen} />
      <Screen name="Albums" component={AlbumsScreen} />
      <Screen name="Album" component={AlbumScreen} />
      <Group screenLayout={renderMemberLayout}>
        <Screen name="MyApplications" component={MyApplicationsScreen} />
      </Group>
    </Stack>
  );
}
