import {randomUUID} from 'node:crypto';
import {formatVenueTime} from '../../server/src/events/venueTime';
import {addMilliseconds, HOUR_MS} from '../../server/src/runtime/clock';
import {insertMember} from './insertMember';
import type {TestBackend} from './testBackend';

export const STORY_BODY =
  'I asked for help for the first time, and it was easier than I had feared.';

export function buildArticle(backend: TestBackend, overrides = {}) {
  return {
    kind: 'post',
    title: 'A daily post',
    body: 'The body of a daily post.',
    topic: backend.topics[0].id,
    language: 'en',
    status: 'published',
    ...overrides,
  };
}

export function createArticle(backend: TestBackend, overrides = {}) {
  return backend.editor.call('createArticle', {
    body: buildArticle(backend, overrides),
  });
}

export function updateArticle(backend: TestBackend, article, overrides = {}) {
  return backend.editor.call('updateArticle', {
    params: {id: article.id},
    body: {...article, ...overrides},
  });
}

export function buildStory(backend: TestBackend, overrides = {}) {
  return {
    id: randomUUID(),
    topic: backend.topics[0].id,
    body: STORY_BODY,
    ...overrides,
  };
}

export function decideStory(
  backend: TestBackend,
  {id, version},
  decision = {},
) {
  return backend.editor.call('decideStory', {
    params: {id},
    body: {version, status: 'approved', ...decision},
  });
}

export async function createApprovedStory(
  backend: TestBackend,
  {author, contentNote, ...overrides} = {},
) {
  const member = author ?? (await backend.createMember());
  const story = await member.call('createStory', {
    body: buildStory(backend, overrides),
  });
  return decideStory(backend, story, {contentNote});
}

/** The time in Amman, hoursFromNow after the backend's clock. */
export function getVenueTime(backend: TestBackend, hoursFromNow: number) {
  return formatVenueTime(
    addMilliseconds(backend.clock.now(), hoursFromNow * HOUR_MS),
    'Asia/Amman',
  );
}

export function buildEvent(backend: TestBackend, overrides = {}) {
  return {
    title: {en: 'Peer training', ar: 'تدريب الأقران'},
    description: {en: 'A day of practice.', ar: 'يوم من التدريب.'},
    location: {en: 'Youth centre', ar: 'مركز الشباب'},
    timeZone: 'Asia/Amman',
    startsAt: getVenueTime(backend, 72),
    endsAt: getVenueTime(backend, 75),
    applyDeadline: getVenueTime(backend, 24),
    status: 'published',
    fields: [],
    ...overrides,
  };
}

export function createEvent(backend: TestBackend, overrides = {}) {
  return backend.editor.call('createEvent', {
    body: buildEvent(backend, overrides),
  });
}

/** Four questions, each with the correct option first. */
export function buildQuiz(overrides = {}) {
  return {
    title: 'A quiz',
    description: 'Four questions.',
    language: 'en',
    status: 'published',
    questions: [1, 2, 3, 4].map(number => ({
      text: `Question text ${number}`,
      options: [`Right ${number}`, `Wrong ${number}`],
      correctIndex: 0,
      explanation: `Explanation ${number}`,
    })),
    ...overrides,
  };
}

export function createQuiz(backend: TestBackend, overrides = {}) {
  return backend.editor.call('createQuiz', {body: buildQuiz(overrides)});
}

/** A required text field whose English label is its id. */
export function buildField(id: string, {options = [], ...overrides} = {}) {
  return {
    id,
    label: {en: id},
    type: 'text',
    required: true,
    options: options.map(optionId => ({
      id: optionId,
      label: {en: `Option ${optionId}`},
    })),
    ...overrides,
  };
}

/** The times of a two-hour event that takes applications until it starts. */
export function buildEventTimes(backend: TestBackend, hoursFromNow: number) {
  const startsAt = getVenueTime(backend, hoursFromNow);
  return {
    startsAt,
    applyDeadline: startsAt,
    endsAt: getVenueTime(backend, hoursFromNow + 2),
  };
}

export function updateEvent(backend: TestBackend, event, overrides = {}) {
  return backend.editor.call('updateEvent', {
    params: {id: event.id},
    body: {...event, ...overrides},
  });
}

export function updateQuiz(backend: TestBackend, quiz, overrides = {}) {
  return backend.editor.call('updateQuiz', {
    params: {id: quiz.id},
    body: {...quiz, ...overrides},
  });
}

/** Resolves with the response, whatever its status. */
export function sendApplication(member, event, overrides = {}) {
  return member.send('createApplication', {
    params: {id: event.id},
    body: {id: randomUUID(), answers: {}, ...overrides},
  });
}

/** A new member, with the application that they submitted to event. */
export async function createApplicant(
  backend: TestBackend,
  event,
  {answers = {}, ...profile} = {},
) {
  const member = await insertMember(backend, profile);
  const application = await member.call('createApplication', {
    params: {id: event.id},
    body: {id: randomUUID(), answers},
  });
  return {...member, application};
}

/** Resolves with the response, whatever its status. */
export function sendDecision(backend: TestBackend, application, status) {
  return backend.editor.send('decideApplication', {
    params: {id: application.id},
    body: {status},
  });
}

export function createAlbum(backend: TestBackend, overrides = {}) {
  return backend.editor.call('createAlbum', {
    body: {title: {en: 'Summer workshop', ar: 'ورشة الصيف'}, ...overrides},
  });
}
