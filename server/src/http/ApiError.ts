import {
  apiErrors,
  collectFieldErrors,
  type ErrorCode,
  type FieldErrorCode,
  type FieldErrors,
} from '@halqa/contract';
import type {z} from 'zod';

function describeFields(fields: FieldErrors): string {
  const descriptions = Object.entries(fields)
    .slice(0, 5)
    .map(
      ([path, {code, limit}]) =>
        `${path || 'body'}: ${code}${limit === undefined ? '' : ` (limit ${limit})`}`,
    );
  return `Invalid input. ${descriptions.join('; ')}.`;
}

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldErrors,
  ) {
    const [statusCode, message] = apiErrors[code];
    super(fields ? describeFields(fields) : message);
    this.statusCode = statusCode;
  }
}

export function createFieldError(
  path: string,
  code: FieldErrorCode,
  limit?: number,
): ApiError {
  return new ApiError('invalidInput', {[path]: {code, limit}});
}

export function createValidationError(error: z.ZodError): ApiError {
  return new ApiError('invalidInput', collectFieldErrors(error));
}
