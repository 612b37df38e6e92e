import {and, eq} from 'drizzle-orm';
import type {Executor, Transaction} from '../database/connection';
import {requireRow} from '../database/queries';
import {eventForms, events} from './tables';

/**
 * "no key update" orders edits and decisions without blocking foreign keys.
 * Applications take "share", which waits for those but not for each other.
 */
export function lockEvent(
  transaction: Transaction,
  id: string,
  strength: 'no key update' | 'share' = 'no key update',
) {
  return transaction
    .select()
    .from(events)
    .where(eq(events.id, id))
    .for(strength)
    .then(requireRow);
}

export async function findForm(
  executor: Executor,
  eventId: string,
  formId: string,
) {
  const [form] = await executor
    .select()
    .from(eventForms)
    .where(and(eq(eventForms.id, formId), eq(eventForms.eventId, eventId)));
  return form;
}
