import {View} from 'react-native';

/** A component whose props a test reads with getByTestId(testID).props. */
export function createViewMock(testID) {
  return function ViewMock(props) {
    return <View testID={testID} {...props} />;
  };
}
