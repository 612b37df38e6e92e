import type {ErrorBody, ErrorCode} from '@halqa/contract';
import type {FastifyReply} from 'fastify';
import {getRootCause} from '../runtime/logger';
import {ApiError} from './ApiError';
import {PRIVATE_HEADERS} from './responses';

const CODES_BY_FASTIFY_STATUS: Record<number, ErrorCode> = {
  403: 'notFound',
  404: 'notFound',
  413: 'bodyTooLarge',
  406: 'unsupportedContentType',
  415: 'unsupportedContentType',
};

const CODES_BY_CAUSE: [pattern: RegExp, code: ErrorCode][] = [
  // A concurrent request deleted the referenced row, or inserted the same key.
  [/^23503$/, 'notFound'],
  [/^23505$/, 'idTaken'],
  // SQLSTATE classes: connection, rollback, resources, state, operator intervention.
  [/^(08|40|53|55|57)\w{3}$/, 'databaseUnavailable'],
  [
    /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/,
    'databaseUnavailable',
  ],
  // pg reports these without a code.
  [
    /^(Connection terminated|timeout exceeded when|Client (has encountered|was closed))/,
    'databaseUnavailable',
  ],
  [
    /^(ENOSPC|EDQUOT|EACCES|EPERM|EROFS|ENOTDIR|EEXIST|EIO)$/,
    'mediaStorageUnavailable',
  ],
];

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500} = error as {statusCode?: number};
  if (statusCode < 500) {
    return new ApiError(CODES_BY_FASTIFY_STATUS[statusCode] ?? 'invalidInput');
  }
  const cause = getRootCause(error);
  const causeText = String(cause?.code ?? cause?.message);
  const match = CODES_BY_CAUSE.find(([pattern]) => pattern.test(causeText));
  return new ApiError(match?.[1] ?? 'internal');
}

export function sendError(
  reply: FastifyReply,
  {statusCode, code, message, fields}: ApiError,
) {
  const body: ErrorBody = {error: {code, message, fields}};
  return reply
    .status(statusCode)
    .headers(PRIVATE_HEADERS)
    .type('application/json')
    .send(body);
}
