import {z} from 'zod';
import {createIssue, describeIssue} from '../http/fieldErrors';
import {
  checkUniqueIds,
  createLocalizedTextSchema,
  createTextSchema,
  localizedTextSchema,
} from '../http/schemas';
import {limits} from '../limits';
import {selectText, type Language} from '../text/language';
import {cleanText} from '../text/normalize';
import {parseNumber} from '../text/number';

export const fieldTypes = [
  'text',
  'longText',
  'number',
  'single',
  'multi',
  'yesNo',
] as const;
export type FieldType = (typeof fieldTypes)[number];

export function hasOptions(type: FieldType): boolean {
  return type === 'single' || type === 'multi';
}

function createFieldSchema<Id extends z.ZodType, Label extends z.ZodType>(
  id: Id,
  label: Label,
) {
  return z.object({
    id,
    label,
    type: z.enum(fieldTypes),
    required: z.boolean(),
    options: z.array(z.object({id, label})),
  });
}

export const formFieldSchema = createFieldSchema(z.string(), z.string());
export type FormField = z.infer<typeof formFieldSchema>;

export const editorFormFieldSchema = createFieldSchema(
  z.string(),
  localizedTextSchema,
);
export type EditorFormField = z.infer<typeof editorFormFieldSchema>;

// A field id becomes an object key, so it cannot be a name that objects inherit.
const fieldIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine(id => !(id in Object.prototype));
const fieldInputSchema = createFieldSchema(
  fieldIdSchema,
  createLocalizedTextSchema({max: limits.titleLength}),
);

export const formInputSchema = z
  .array(
    fieldInputSchema
      .extend({
        options: fieldInputSchema.shape.options
          .max(limits.optionsPerField)
          .superRefine(checkUniqueIds)
          .default([]),
      })
      .refine(field => !hasOptions(field.type) || field.options.length > 0, {
        path: ['options'],
        params: {code: 'tooFew', limit: 1},
      }),
  )
  .max(limits.fieldsPerForm)
  .superRefine(checkUniqueIds);

export function localizeFields(
  fields: EditorFormField[],
  language: Language,
): FormField[] {
  return fields.map(field => ({
    ...field,
    label: selectText(field.label, language),
    options: field.options.map(({id, label}) => ({
      id,
      label: selectText(label, language),
    })),
  }));
}

export const answerSchema = z.union([
  z.string(),
  z.array(z.string()),
  z.number(),
  z.boolean(),
]);
export type Answer = z.infer<typeof answerSchema>;
export type Answers = Record<string, Answer>;

/** Accepts a number, or its text in any digits. */
export const typedNumberSchema = z
  .union([z.number(), z.string()])
  .transform((input, context) => {
    const parsed =
      typeof input === 'number' ? {value: input} : parseNumber(input);
    if ('error' in parsed) {
      context.addIssue(createIssue(parsed.error));
      return z.NEVER;
    }
    return parsed.value;
  });

function createAnswerSchema(field: FormField): z.ZodType<Answer> {
  const optionIds = field.options.map(option => option.id);
  const unknownOption = {params: {code: 'unknownOption'}};
  switch (field.type) {
    case 'text':
      return createTextSchema({max: limits.titleLength, multiline: true});
    case 'longText':
      return createTextSchema({max: limits.longTextLength, multiline: true});
    case 'number':
      return typedNumberSchema;
    case 'single':
      return z.string().refine(id => optionIds.includes(id), unknownOption);
    case 'multi':
      return z
        .array(z.string())
        .refine(ids => ids.every(id => optionIds.includes(id)), unknownOption)
        .transform(ids => optionIds.filter(id => ids.includes(id)));
    case 'yesNo':
      return z.boolean();
  }
}

/** True for null, undefined, blank text and []. 0 and false are not blank. */
function isBlank(answer: Answer | null | undefined): boolean {
  if (typeof answer === 'string') {
    return cleanText(answer) === '';
  }
  return Array.isArray(answer)
    ? answer.length === 0
    : answer === null || answer === undefined;
}

export const rawAnswersSchema = z.record(z.string(), answerSchema.nullish());
export type RawAnswers = z.infer<typeof rawAnswersSchema>;

/** Validates answers as typed and converts them to answers as stored. */
export function createAnswersSchema(fields: FormField[]) {
  return rawAnswersSchema.transform((rawAnswers, context) => {
    const answers: Answers = {};
    for (const field of fields) {
      const path = [field.id];
      if (isBlank(rawAnswers[field.id])) {
        if (field.required) {
          context.addIssue(createIssue('required', {path}));
        }
        continue;
      }
      const result = createAnswerSchema(field).safeParse(rawAnswers[field.id]);
      if (result.success) {
        answers[field.id] = result.data;
      }
      for (const issue of result.error?.issues.slice(0, 1) ?? []) {
        context.addIssue({code: 'custom', params: describeIssue(issue), path});
      }
    }
    const fieldIds = new Set(fields.map(field => field.id));
    for (const [fieldId, answer] of Object.entries(rawAnswers)) {
      if (!fieldIds.has(fieldId) && !isBlank(answer)) {
        context.addIssue(createIssue('unknownField', {path: [fieldId]}));
      }
    }
    return answers;
  });
}

/** The text of an answer, for the review screens and the export. */
export function formatAnswer(
  field: FormField,
  answer: Answer | undefined,
  booleanLabels: {yes: string; no: string},
): string {
  if (typeof answer === 'boolean') {
    return answer ? booleanLabels.yes : booleanLabels.no;
  }
  if (hasOptions(field.type)) {
    const chosenIds = [answer].flat();
    return field.options
      .filter(option => chosenIds.includes(option.id))
      .map(option => option.label)
      .join('\n');
  }
  return String(answer ?? '');
}
