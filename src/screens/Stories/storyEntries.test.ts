import {buildStoryEntries} from './storyEntries';

const input = {topic: 'school', body: 'The unsent text.'};
const story = {
  id: 'story-1',
  topic: 'school',
  body: 'The stored text.',
  status: 'approved',
  createdAt: '2027-01-02',
};

function buildQueuedEdit(body) {
  return {
    subjectId: story.id,
    request: {name: 'updateStory'},
    draft: {key: `story:${story.id}`, values: {...input, body}},
    queuedOn: '2027-01-08',
  };
}

function buildEntries(sources) {
  return buildStoryEntries({drafts: [], queue: [], stories: [], ...sources});
}

describe('buildStoryEntries', () => {
  it('marks a story that has an edit draft, without a second entry', () => {
    const drafts = [{id: story.id, values: input}];
    expect(buildEntries({drafts, stories: [story]})).toMatchObject([
      {status: 'approved', hasUnsentEdit: true},
    ]);
  });

  it('keeps an edit draft tied to its story when the list has not loaded', () => {
    const drafts = [{id: story.id, values: input}];
    expect(buildEntries({drafts})).toMatchObject([
      {status: 'draft', storyId: story.id},
    ]);
  });

  it.each([
    ['an unsent story', {id: 'new'}],
    ['a refused story', {id: 'new:story-2', refusal: {code: 'invalidInput'}}],
    ['an edit of a deleted story', {id: story.id, refusal: {code: 'notFound'}}],
  ])('treats the draft of %s as a new story', (_description, draft) => {
    expect(buildEntries({drafts: [{...draft, values: input}]})).toMatchObject([
      {status: 'draft', storyId: undefined},
    ]);
  });

  it('omits a draft that has only a topic', () => {
    const drafts = [{id: 'new', values: {...input, body: ''}}];
    expect(buildEntries({drafts})).toEqual([]);
  });

  it('shows the latest queued edit in place of the stored story', () => {
    const queue = [buildQueuedEdit('First'), buildQueuedEdit('Second')];
    expect(buildEntries({queue, stories: [story]})).toMatchObject([
      {status: 'queued', input: {body: 'Second'}, day: '2027-01-08'},
    ]);
  });

  it('omits a story whose deletion is queued', () => {
    const queue = [{subjectId: story.id, request: {name: 'deleteStory'}}];
    expect(buildEntries({queue, stories: [story]})).toEqual([]);
  });
});
