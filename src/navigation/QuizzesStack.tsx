import {MyResultsScreen} from '../screens/Quizzes/MyResultsScreen';
import {QuizzesScreen} from '../screens/Quizzes/QuizzesScreen';
import {Screen, Stack} from './stack';

export function QuizzesStack() {
  return (
    <Stack>
      <Screen name="Quizzes" component={QuizzesScreen} />
      <Screen name="MyResults" component={MyResultsScreen} />
    </Stack>
  );
}
