import {fitAnswers} from './fitAnswers';

const options = [{id: 'a'}, {id: 'b'}];

it.each([
  ['multi', ['a', 'removed'], ['a']],
  ['multi', 'b', ['b']],
  ['single', 'removed', null],
  ['yesNo', false, false],
  ['yesNo', 'text', null],
  ['number', '0', '0'],
  ['text', ['a'], ''],
])(
  'fits a %s field with the draft answer %j as %j',
  (type, answer, expected) => {
    expect(fitAnswers([{id: 'field', type, options}], {field: answer})).toEqual(
      {field: expected},
    );
  },
);

it('drops the answer to a removed field', () => {
  expect(fitAnswers([], {removed: 'text'})).toEqual({});
});
