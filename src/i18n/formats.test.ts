import moment from 'moment';
import {formatDate, joinDetails} from './formats';

jest.useFakeTimers({now: new Date('2027-01-10T09:00:00Z')});

test('an Arabic date has the digits 0-9', () => {
  expect(formatDate(moment('2027-01-18'), 'weekdayAndDate', 'ar')).toBe(
    'الاثنين 18 يناير',
  );
});

test('a distant date has its year', () => {
  expect(formatDate(moment('2025-06-01'), 'shortDate', 'en')).toBe(
    '1 Jun 2025',
  );
});

test('a few seconds ago names no exact count in Arabic', () => {
  expect(moment().subtract(1, 'second').locale('ar').fromNow()).toBe(
    'قبل لحظات',
  );
});

test('joinDetails skips empty parts', () => {
  expect(joinDetails('Post', false, '', 'Today')).toBe('Post · Today');
});

test('joinDetails isolates parts in different scripts', () => {
  expect(joinDetails('الصحة', '8 Jan')).toBe(
    '\u2067الصحة\u2069 · \u20668 Jan\u2069',
  );
});
