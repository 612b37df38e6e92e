import {DAY_MS} from '../../server/src/runtime/clock';
import {sampleStories} from '../content/stories';
import type {SampleContext} from './sampleContext';

export async function loadStories({
  editor,
  member,
  otherMembers,
  clock,
  getTopicId,
}: SampleContext) {
  const oldestFirst = sampleStories.toSorted(
    (first, second) => second.daysAgo - first.daysAgo,
  );
  for (const [index, sample] of oldestFirst.entries()) {
    clock.setTime(Date.now() - sample.daysAgo * DAY_MS);
    const author = sample.isByTestMember
      ? member
      : (otherMembers[index % otherMembers.length] ?? member);
    const {id, version} = await author.call('createStory', {
      body: {
        id: crypto.randomUUID(),
        topic: getTopicId(sample.topic),
        title: sample.title,
        body: sample.body,
      },
    });
    if (sample.outcome !== 'pending') {
      await editor.call('decideStory', {
        params: {id},
        body: {
          version,
          status: sample.outcome,
          reason: sample.rejectionReason,
          contentNote: sample.contentNote,
        },
      });
    }
    for (const [reporterIndex, reason] of (sample.reports ?? []).entries()) {
      await otherMembers[reporterIndex]?.call('reportStory', {
        params: {id},
        body: {reason},
      });
    }
  }
}
