import {DAY_MS, HOUR_MS} from '../../server/src/runtime/clock';
import {sampleArticles} from '../content/articles';
import {sampleAboutPage} from '../content/pages';
import {samplePosts} from '../content/posts';
import {draftSamplePost, scheduledSamplePosts} from '../content/upcomingPosts';
import type {SampleContext} from './sampleContext';

/** Consecutive ids give neighbouring samples different cover art. */
function createSampleId(index: number): string {
  return `${String(index).padStart(8, '0')}-0000-4000-8000-000000000000`;
}

export async function loadArticles({editor, clock, getTopicId}: SampleContext) {
  await editor.call('createArticle', {
    body: {
      ...draftSamplePost,
      topic: getTopicId(draftSamplePost.topic),
      kind: 'post',
      language: 'en',
      status: 'draft',
    },
  });
  const samples = [
    ...[...samplePosts, ...scheduledSamplePosts].map(sample => ({
      ...sample,
      kind: 'post' as const,
    })),
    ...sampleArticles.map(sample => ({...sample, kind: 'article' as const})),
  ];
  for (const [index, {kind, topic, daysAgo, en, ar}] of samples.entries()) {
    const publicationTime = Date.now() - daysAgo * DAY_MS - 2 * HOUR_MS;
    clock.setTime(Math.min(publicationTime, Date.now()));
    const shared = {
      kind,
      topic: getTopicId(topic),
      status: 'published',
      publishedAt: new Date(publicationTime).toISOString(),
    } as const;
    const original = await editor.call('createArticle', {
      body: {...shared, ...en, id: createSampleId(index), language: 'en'},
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
