import {DAY_MS, formatDay} from '../../server/src/runtime/clock';
import type {ApiClient} from '../apiClient';
import {sampleEvents, sampleFields, sampleMotivations} from '../content/events';
import type {SampleContext} from './sampleContext';

function buildVenueTime(daysFromToday: number, time = '23:59'): string {
  return `${formatDay(new Date(Date.now() + daysFromToday * DAY_MS))}T${time}`;
}

function submitApplication(
  applicant: ApiClient,
  eventId: string,
  index: number,
) {
  const isEven = index % 2 === 0;
  const answers = {
    age: 18 + index,
    city: isEven ? 'amman' : 'irbid',
    volunteered: isEven,
    motivation: sampleMotivations[index % sampleMotivations.length],
    needs: isEven ? ['transport'] : [],
  };
  return applicant.call('createApplication', {
    params: {id: eventId},
    body: {id: crypto.randomUUID(), answers},
  });
}

export async function loadEvents({
  editor,
  member,
  otherMembers,
}: SampleContext) {
  for (const sample of sampleEvents) {
    const {title, description, location, capacity, day, deadlineDay, hours} =
      sample;
    const {id} = await editor.call('createEvent', {
      body: {
        title,
        description,
        location,
        capacity,
        timeZone: 'Asia/Amman',
        startsAt: buildVenueTime(day, hours[0]),
        endsAt: buildVenueTime(day, hours[1]),
        applyDeadline: buildVenueTime(deadlineDay),
        status: sample.isDraft ? 'draft' : 'published',
        fields: sampleFields,
      },
    });
    const applicants = [
      ...(sample.hasApplicants ? otherMembers : []),
      ...(sample.hasTestMember ? [member] : []),
    ];
    for (const [index, applicant] of applicants.entries()) {
      const application = await submitApplication(applicant, id, index);
      if (index === 0) {
        await editor.call('decideApplication', {
          params: {id: application.id},
          body: {status: 'accepted'},
        });
      }
    }
    if (sample.isCancelled) {
      await editor.call('cancelEvent', {params: {id}});
    }
  }
}
