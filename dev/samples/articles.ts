import {DAY_MS, HOUR_MS} from '../../server/src/runtime/clock';
import {sampleArticles} from '../content/articles';
import {sampleAboutPage} from '../content/pages';
import {samplePosts} from '../content/posts';
import type {SampleContext} from './sampleContext';

export async function loadArticles({editor, clock, getTopicId}: SampleContext) {
  const samples = [
    ...samplePosts.map(sample => ({...sample, kind: 'post' as const})),
    ...sampleArticles.map(sample => ({...sample, kind: 'article' as const})),
  ];
  for (const {kind, topic, daysAgo, en, ar} of samples) {
    clock.setTime(Date.now() - daysAgo * DAY_MS - 2 * HOUR_MS);
    const shared = {
      kind,
      topic: getTopicId(topic),
      status: 'published',
    } as const;
    const original = await editor.call('createArticle', {
      body: {...shared, ...en, language: 'en'},
    });
    await editor.call('createArticle', {
      body: {...shared, ...ar, language: 'ar', translationOf: original.id},
    });
  }
  await editor.call('updatePage', {
    params: {name: 'about'},
    body: {body: sampleAboutPage, version: 1},
  });
}
