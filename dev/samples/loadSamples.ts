import type {Backend} from '../backend';
import {sampleQuizzes} from '../content/quizzes';
import {testLogins} from '../testLogins';
import {loadAlbums} from './albums';
import {loadArticles} from './articles';
import {loadEvents} from './events';
import type {SampleContext} from './sampleContext';
import {loadStories} from './stories';

const OTHER_MEMBER_NAMES = [
  'Sample Applicant 1',
  'عضو تجريبي 2',
  'Sample Applicant 3',
  'عضو تجريبي 4',
];

async function loadQuizzes({editor, otherMembers}: SampleContext) {
  for (const {en, ar} of sampleQuizzes.toReversed()) {
    const status = 'published';
    const original = await editor.call('createQuiz', {
      body: {...en, language: 'en', status},
    });
    const translation = await editor.call('createQuiz', {
      body: {...ar, language: 'ar', status, translationOf: original.id},
    });
    for (const {id, version, questions} of [original, translation]) {
      for (const [memberIndex, member] of otherMembers.entries()) {
        const answers = questions.map((question, index) =>
          index > memberIndex ? 0 : (question.correctIndex ?? 0),
        );
        await member.call('createAttempt', {
          params: {id},
          body: {id: crypto.randomUUID(), version, answers},
        });
      }
    }
  }
}

/** Adds the test logins and the sample content through the API. */
export async function loadSamples(backend: Backend) {
  const {items: topics} = await backend.guest.call('listTopics');
  const context: SampleContext = {
    clock: backend.clock,
    editor: await backend.register(testLogins.editor),
    member: await backend.register(testLogins.member),
    otherMembers: await Promise.all(
      OTHER_MEMBER_NAMES.map((displayName, index) =>
        backend.register({
          email: `applicant${index + 1}@example.org`,
          displayName,
        }),
      ),
    ),
    getTopicId: key =>
      topics.find(topic => topic.name.toLowerCase() === key)?.id ?? key,
  };
  for (const loadContent of [
    loadArticles,
    loadStories,
    loadEvents,
    loadQuizzes,
    loadAlbums,
  ]) {
    await loadContent(context);
    backend.clock.reset();
  }
}
