import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateTimePanel} from './DateTimePanel';

const props = {
  mode: 'time',
  value: '2027-03-28T02:30',
  language: 'en',
  isDark: false,
  labels: {title: 'Start time', confirm: 'Done', cancel: 'Cancel'},
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function renderAndSelect(date) {
  render(<DateTimePanel {...props} />);
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
}

test('shows the wall-clock value in UTC', () => {
  render(<DateTimePanel {...props} />);
  expect(screen.getByTestId('date-time-picker').props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-28T02:30:00Z'),
  });
});

test('confirms the selected wall-clock value', () => {
  renderAndSelect(new Date('2027-03-28T02:45:00Z'));
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  expect(props.onConfirm.mock.calls).toEqual([['2027-03-28T02:45']]);
});

test('discards the selection on cancel', () => {
  renderAndSelect(new Date('2027-03-28T02:45:00Z'));
  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
