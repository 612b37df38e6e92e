import {limits, type FieldError, type FieldErrorCode} from '@halqa/contract';
import type {TFunction} from 'i18next';
import {formatNumber} from './formats';
import {en} from './messages/errors';

// A newer server can send a code that this version has no words for.

export function describeErrorCode(t: TFunction, code: string): string {
  const knownCode =
    code in en.errors ? (code as keyof typeof en.errors) : 'internal';
  return t(`errors.${knownCode}`, {replace: limits});
}

export function describeFieldError(
  t: TFunction,
  {code, limit = 0}: FieldError,
): string {
  const knownCode =
    code in en.fieldErrors ? (code as FieldErrorCode) : 'invalid';
  return t(`fieldErrors.${knownCode}`, {limit: formatNumber(limit)});
}
