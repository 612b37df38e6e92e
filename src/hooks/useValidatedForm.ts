import {describeIssue, type FieldErrors} from '@halqa/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {describeFieldError} from '../i18n/errorText';
import {RequestError} from '../services/api/RequestError';
import {useDraft} from './useDraft';

type ValidationMode = 'onSubmit' | 'onTouched';

/** A form validated by a schema of the contract, with errors in the reader's language. */
export function useValidatedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  defaultValues: Values,
  mode: ValidationMode = 'onSubmit',
) {
  const {t} = useTranslation();
  const form = useForm<Values, unknown, Output>({
    mode,
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<Output, Values>, {
      error: issue => describeFieldError(t, describeIssue(issue)),
    }),
  });

  function showFieldErrors(fields: FieldErrors = {}) {
    for (const [path, error] of Object.entries(fields)) {
      form.setError(
        path as Path<Values>,
        {message: describeFieldError(t, error)},
        {shouldFocus: true},
      );
    }
  }

  /** Validates, then sends. The server's field errors appear beside their fields. */
  async function submitForm(
    send: (output: Output) => Promise<unknown>,
    onInvalid?: () => void,
  ) {
    try {
      await form.handleSubmit(send, onInvalid)();
    } catch (error) {
      if (error instanceof RequestError) {
        showFieldErrors(error.fields);
      }
      throw error;
    }
  }

  return {form, submitForm};
}

/** A validated form that stores its values as they are typed. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output>,
  emptyValues: Values,
  {
    mode,
    adaptDraft = values => values,
  }: {mode?: ValidationMode; adaptDraft?: (values: Values) => Values} = {},
) {
  const {initialDraft, storeValues, discardDraft} = useDraft<Values>(draftKey);
  const {form, submitForm} = useValidatedForm(
    schema,
    adaptDraft({...emptyValues, ...initialDraft?.values}),
    mode,
  );
  const emptyJson = JSON.stringify(emptyValues);

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) =>
          JSON.stringify(values) === emptyJson
            ? discardDraft()
            : storeValues(values),
      }),
    [form, emptyJson, storeValues, discardDraft],
  );

  return {form, submitForm, discardDraft, initialDraft};
}
