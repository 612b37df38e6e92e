import type {ErrorCode} from '@halqa/contract';
import type {CreateRateLimitOptions} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {ApiError} from './ApiError';

/** Counts in this process's memory, so that no address or user id is stored. */
export function createRateLimit(
  app: FastifyInstance,
  errorCode: ErrorCode,
  options: CreateRateLimitOptions,
) {
  const countRequest = app.createRateLimit(options);
  return async function enforceRateLimit(request: FastifyRequest) {
    const status = await countRequest(request);
    if (!status.isAllowed && status.isExceeded) {
      throw new ApiError(errorCode);
    }
  };
}
