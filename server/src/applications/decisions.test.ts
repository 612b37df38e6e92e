import {describe, expect, test} from 'vitest';
import {
  createApplicant,
  createEvent,
  sendDecision,
} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';

const backend = await setUpBackend();

async function createEventWithApplicants({capacity, applicantCount}) {
  const event = await createEvent(backend, {capacity});
  const applicants = await Promise.all(
    Array.from({length: applicantCount}, () => createApplicant(backend, event)),
  );
  return {
    event,
    applicants,
    applications: applicants.map(({application}) => application),
  };
}

async function getCounts(event) {
  return (await backend.editor.call('getEditorEvent', {params: event}))
    .applicationCounts;
}

function acceptAll(event, applications) {
  return backend.editor.send('decideApplications', {
    params: event,
    body: {ids: applications.map(({id}) => id), status: 'accepted'},
  });
}

describe('capacity', () => {
  test('accepts ten of fifty concurrent acceptances on ten places', async () => {
    const {event, applications} = await createEventWithApplicants({
      capacity: 10,
      applicantCount: 50,
    });
    const outcomes = await countOutcomes(50, index =>
      sendDecision(backend, applications[index], 'accepted'),
    );
    expect(outcomes).toEqual({200: 10, '409 eventFull': 40});
    expect(await getCounts(event)).toMatchObject({accepted: 10, submitted: 40});
  });

  test('gives the last place to one of two editors', async () => {
    const {applications} = await createEventWithApplicants({
      capacity: 1,
      applicantCount: 2,
    });
    const editors = [
      backend.editor,
      await insertMember(backend, {role: 'editor'}),
    ];
    const outcomes = await countOutcomes(2, index =>
      sendDecision({editor: editors[index]}, applications[index], 'accepted'),
    );
    expect(outcomes).toEqual({200: 1, '409 eventFull': 1});
  });

  test.each([
    [
      'is declined',
      ({application}) => sendDecision(backend, application, 'declined'),
    ],
    [
      'deletes their account',
      applicant => applicant.call('deleteMe', {query: {stories: 'keep'}}),
    ],
  ])(
    'frees the place when an accepted member %s',
    async (_name, releasePlace) => {
      const {applicants, applications} = await createEventWithApplicants({
        capacity: 1,
        applicantCount: 2,
      });
      await sendDecision(backend, applications[0], 'accepted');
      await releasePlace(applicants[0]);
      expect(
        await getOutcome(sendDecision(backend, applications[1], 'accepted')),
      ).toBe('200');
    },
  );
});

describe('a decision', () => {
  test('is refused on a withdrawn application', async () => {
    const applicant = await createApplicant(
      backend,
      await createEvent(backend),
    );
    await applicant.call('withdrawApplication', {
      params: applicant.application,
    });
    expect(
      await getOutcome(
        sendDecision(backend, applicant.application, 'accepted'),
      ),
    ).toBe('409 applicationWithdrawn');
  });

  test('is refused on a cancelled event', async () => {
    const event = await createEvent(backend);
    const {application} = await createApplicant(backend, event);
    await backend.editor.call('cancelEvent', {params: event});
    expect(
      await getOutcome(sendDecision(backend, application, 'accepted')),
    ).toBe('409 eventCancelled');
  });

  test('never succeeds together with a concurrent withdrawal', async () => {
    const {applicants} = await createEventWithApplicants({applicantCount: 5});
    for (const {application, send} of applicants) {
      const responses = await Promise.all([
        sendDecision(backend, application, 'accepted'),
        send('withdrawApplication', {params: application}),
      ]);
      expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
    }
  });
});

describe('deciding many applications', () => {
  test.each([
    [3, '200', 3],
    [2, '409 eventFull', 0],
  ])(
    'with capacity %i returns %s and accepts %i of three',
    async (capacity, outcome, acceptedCount) => {
      const {event, applications} = await createEventWithApplicants({
        capacity,
        applicantCount: 3,
      });
      expect(await getOutcome(acceptAll(event, applications))).toBe(outcome);
      expect((await getCounts(event)).accepted).toBe(acceptedCount);
    },
  );

  test('refuses an application to another event', async () => {
    const {applications} = await createEventWithApplicants({applicantCount: 1});
    expect(
      await getOutcome(acceptAll(await createEvent(backend), applications)),
    ).toBe('404 notFound');
  });
});

describe("an event's applications", () => {
  const listApplications = (params, query) =>
    backend.editor.call('listEventApplications', {params, query});

  test('pages without gaps or repeats', async () => {
    const {event, applications} = await createEventWithApplicants({
      applicantCount: 5,
    });
    const firstPage = await listApplications(event, {limit: 3});
    const secondPage = await listApplications(event, {
      cursor: firstPage.nextCursor,
    });
    const getSortedIds = items => items.map(({id}) => id).sort();
    expect(getSortedIds([...firstPage.items, ...secondPage.items])).toEqual(
      getSortedIds(applications),
    );
  });

  test('filters by status', async () => {
    const {event, applications} = await createEventWithApplicants({
      applicantCount: 2,
    });
    await sendDecision(backend, applications[1], 'declined');
    expect(
      (await listApplications(event, {status: 'declined'})).items,
    ).toMatchObject([{id: applications[1].id}]);
  });

  test('finds an applicant by another spelling of their name', async () => {
    const {event} = await createEventWithApplicants({applicantCount: 1});
    const {user} = await createApplicant(backend, event, {
      displayName: 'أسامة',
    });
    expect((await listApplications(event, {q: 'اسامه'})).items).toMatchObject([
      {displayName: 'أسامة', email: user.email},
    ]);
  });
});

test('an account is deleted even while its application is being decided', async () => {
  const {applicants} = await createEventWithApplicants({
    capacity: null,
    applicantCount: 10,
  });
  for (const applicant of applicants) {
    const [deletion] = await Promise.all([
      applicant.send('deleteMe', {query: {stories: 'keep'}}),
      sendDecision(backend, applicant.application, 'accepted'),
    ]);
    expect(deletion.status).toBe(200);
  }
});
