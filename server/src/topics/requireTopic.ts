import {eq} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {createFieldError} from '../http/ApiError';
import {topics} from './tables';

export async function requireTopic(executor: Executor, topicId: string) {
  if ((await executor.$count(topics, eq(topics.id, topicId))) === 0) {
    throw createFieldError('topic', 'unknownOption');
  }
}
