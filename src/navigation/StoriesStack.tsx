import {StoriesScreen} from '../screens/Stories/StoriesScreen';
import {Screen, Stack} from './stack';

export function StoriesStack() {
  return (
    <Stack>
      <Screen name="Stories" component={StoriesScreen} />
    </Stack>
  );
}
