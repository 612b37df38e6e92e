import {HomeScreen} from '../screens/Home/HomeScreen';
import {NotificationsScreen} from '../screens/Home/NotificationsScreen';
import {TopicScreen} from '../screens/Home/TopicScreen';
import {Group, renderMemberLayout, Screen, Stack} from './stack';

export function HomeStack() {
  return (
    <Stack>
      <Screen name="Home" component={HomeScreen} />
      <Screen name="Topic" component={TopicScreen} />
      <Group screenLayout={renderMemberLayout}>
        <Screen name="Notifications" component={NotificationsScreen} />
      </Group>
    </Stack>
  );
}
