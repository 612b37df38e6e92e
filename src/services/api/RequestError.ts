import type {FieldErrors} from '@halqa/contract';

/** code is one of the contract's, or "offline", "cancelled" or "storageFull". */
export class RequestError extends Error {
  readonly code: string;
  /** Set only when the response had the API's error body. */
  readonly status?: number;
  readonly fields?: FieldErrors;

  constructor(
    code: string,
    details: {status?: number; fields?: FieldErrors} = {},
  ) {
    super(`Request failed with code ${code}`);
    this.code = code;
    this.status = details.status;
    this.fields = details.fields;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof RequestError ? error.code : 'internal';
}
