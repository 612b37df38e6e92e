import {findIdentifyingDetails} from '@halqa/contract';
import {describe, expect, test} from 'vitest';
import {sampleArticles} from './articles';
import {samplePosts} from './posts';
import {sampleStories} from './stories';

function findMatchedText({title = '', body}) {
  return [title, body].flatMap(text =>
    findIdentifyingDetails(text).map(({start, end}) => text.slice(start, end)),
  );
}

describe('findIdentifyingDetails on the sample content', () => {
  test('finds nothing in posts and articles', () => {
    const translations = [...samplePosts, ...sampleArticles].flatMap(
      ({en, ar}) => [en, ar],
    );
    expect(translations.flatMap(findMatchedText)).toEqual([]);
  });

  test('finds only the details that two stories hold to demonstrate moderation', () => {
    expect(sampleStories.flatMap(findMatchedText)).toEqual([
      'My name is Sample',
      '@sample_handle',
      'اسمي فلان',
      '@sample_handle',
    ]);
  });
});
