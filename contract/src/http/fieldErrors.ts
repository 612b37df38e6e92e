import {z} from 'zod';

export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'tooShort'
  | 'tooLong'
  | 'tooFew'
  | 'tooMany'
  | 'tooSmall'
  | 'tooLarge'
  | 'duplicate'
  | 'invalidEmail'
  | 'invalidCode'
  | 'invalidPhone'
  | 'notANumber'
  | 'notAnInteger'
  | 'ambiguousNumber'
  | 'numberTooLong'
  | 'unknownOption'
  | 'unknownField'
  | 'unknownReference'
  | 'missingImage'
  | 'noCorrectOption'
  | 'endNotAfterStart'
  | 'deadlineAfterStart'
  | 'skippedTime'
  | 'wrongAnswerCount';

export const fieldErrorSchema = z.object({
  code: z.string(),
  limit: z.number().optional(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** Keyed by the dotted path of the field, such as "questions.2.text". */
export type FieldErrors = Record<string, FieldError>;

/** A zod issue that carries a code for the app to translate. */
export function createIssue(
  code: FieldErrorCode,
  {limit, path}: {limit?: number; path?: PropertyKey[]} = {},
) {
  return {code: 'custom' as const, params: {code, limit}, path};
}

export function describeIssue(
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): FieldError {
  switch (issue.code) {
    case 'custom':
      return {
        code: issue.params?.code ?? 'invalid',
        limit: issue.params?.limit,
      };
    case 'too_small':
      return {
        code: issue.origin === 'array' ? 'tooFew' : 'tooSmall',
        limit: Number(issue.minimum),
      };
    case 'too_big':
      return {
        code: issue.origin === 'array' ? 'tooMany' : 'tooLarge',
        limit: Number(issue.maximum),
      };
    default:
      return {code: 'invalid'};
  }
}

const MAX_REPORTED_ISSUES = 1_000;

export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const entries = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => [issue.path.join('.'), describeIssue(issue)] as const);
  // Reversed, so that each field keeps its first issue, which is the most basic.
  return Object.fromEntries(entries.reverse());
}
