import type {Socket} from 'node:net';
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
  416: 'rangeNotSatisfiable',
};

const CODES_BY_CAUSE: [pattern: RegExp, code: ErrorCode][] = [
  // A concurrent request deleted the referenced row, or inserted the same key.
  [/^23503$/, 'notFound'],
  [/^23505$/, 'idTaken'],
  // SQLSTATE classes: connection, transaction state, authorization, missing
  // database, rollback, resources, object state, operator intervention.
  [/^(08|25|28|3D|40|53|55|57)\w{3}$/, 'databaseUnavailable'],
  [
    /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/,
    'databaseUnavailable',
  ],
  // pg reports these without a code.
  [
    /^(Connection terminated|timeout exceeded when|Query read timeout|Client (has encountered|was closed))/,
    'databaseUnavailable',
  ],
  [
    /^(ENOSPC|EDQUOT|EACCES|EPERM|EROFS|ENOENT|ENOTDIR|EEXIST|EIO)$/,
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
  // A stopped PostgreSQL's Unix socket gives ENOENT, like a missing media directory.
  if (cause?.syscall === 'connect') {
    return new ApiError('databaseUnavailable');
  }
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

/** Responds to a request that Node's HTTP parser refused, such as an oversize URL. */
export function sendParserError(_error: Error, socket: Socket) {
  if (socket.writable) {
    const {code, message} = new ApiError('invalidInput');
    const body = JSON.stringify({error: {code, message}} satisfies ErrorBody);
    socket.write(
      [
        'HTTP/1.1 400 Bad Request',
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
