import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {DateTimeDialog} from './DateTimeDialog';

const props = {
  mode: 'date',
  value: '2027-03-27T02:30',
  language: 'en',
  isDark: false,
  labels: {title: 'Start date', confirm: 'Done', cancel: 'Cancel'},
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function renderDialog() {
  render(<DateTimeDialog {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('shows the wall-clock value in UTC', () => {
  expect(renderDialog()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-27T02:30:00Z'),
  });
});

test('confirms the selected wall-clock value to the latest callback', () => {
  const options = renderDialog();
  const onConfirm = jest.fn();
  screen.rerender(<DateTimeDialog {...props} onConfirm={onConfirm} />);
  options.onValueChange({}, new Date('2027-03-28T02:30:00Z'));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-28T02:30');
});

test('does not reopen when its parent renders again', () => {
  renderDialog();
  screen.rerender(
    <DateTimeDialog
      {...props}
      labels={{...props.labels}}
      onCancel={() => {}}
    />,
  );
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('cancels when the dialog is dismissed', () => {
  renderDialog().onDismiss();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  renderDialog();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
