import {searchCachedResults} from './offlineSearch';

function searchBodies(query: string, bodies: string[]) {
  const results = bodies.map(body => ({article: {title: '', body}}));
  return searchCachedResults(results, query).map(result => result.article.body);
}

it.each([
  ['الاسعافات الاولية فى الحى', 'الإِسْعَافَات الأولية في الحي'],
  ['امتحان', 'قبل الامتحانات'],
  ['صحة', 'أهتم بصحتي'],
  ['القلق من النوم', 'نوم وقلق'],
  ['مشكلة', 'كل المشاكل'],
  ['child', 'Two children'],
  ['studies', 'Studying at night'],
  ['running', 'She runs'],
  ['stress', 'A stressful week'],
  ['feelings', 'How do you feel?'],
  ['caring', 'Take care'],
  ['behaviour', 'Kind behavior'],
  ['how to sleep', 'Sleeping well'],
  ['١٩', 'Aged 19'],
  ['volunt', 'Our volunteers'],
])('finds %j in %j', (query, body) => {
  expect(searchBodies(query, [body])).toEqual([body]);
});

it.each([
  ['art', 'A fresh start'],
  ['لقاء', 'البقاء في البيت'],
  ['sleep exams', 'Sleeping well'],
  ['media', '![A circle](/media/id/4x3.webp)'],
  ['the', 'The first day'],
  ['?', 'Why?'],
])('does not find %j in %j', (query, body) => {
  expect(searchBodies(query, [body])).toEqual([]);
});

it('omits prefix matches when a whole word matches', () => {
  expect(searchBodies('exam', ['An example', 'Two exams'])).toEqual([
    'Two exams',
  ]);
});
