import {z} from 'zod';
import {limits} from '../limits';
import {languages, type LocalizedText} from '../text/language';
import {cleanLine, cleanText, countCharacters} from '../text/normalize';
import {createIssue} from './fieldErrors';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export const idSchema = z.uuid().toLowerCase();
export const languageSchema = z.enum(languages);
export const versionSchema = z.int().min(0).max(MAX_POSTGRES_INTEGER);
export const publicationStatusSchema = z.enum(['draft', 'published']);
export const emptySchema = z.object({});
export const idParamsSchema = z.object({id: idSchema});
export const localeQuerySchema = z.object({
  locale: languageSchema.default('en'),
});

export function hasSupportedYear(isoText: string): boolean {
  return /^(19|2\d)\d\d-/.test(isoText);
}

/** A value from a picker: blank is "required", anything else must match schema. */
export function createSelectionSchema<
  Schema extends z.ZodType<unknown, string>,
>(schema: Schema) {
  return z
    .string()
    .refine(value => value !== '', {params: {code: 'required'}})
    .pipe(schema);
}

type TextRules = {min?: number; max: number; multiline?: boolean};

export function createTextSchema({min = 1, max, multiline}: TextRules) {
  return z
    .string()
    .overwrite(multiline ? cleanText : cleanLine)
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (length < min) {
        context.addIssue(
          createIssue(length === 0 ? 'required' : 'tooShort', {limit: min}),
        );
      } else if (length > max) {
        context.addIssue(createIssue('tooLong', {limit: max}));
      }
    });
}

export const titleSchema = createTextSchema({max: limits.titleLength});
export const searchTextSchema = createTextSchema({
  min: 0,
  max: limits.searchQueryLength,
});

export const localizedTextSchema = z.object({
  ar: z.string().optional(),
  en: z.string().optional(),
});

/** Text in at least one language, or in none when min is 0. Blanks are dropped. */
export function createLocalizedTextSchema(rules: TextRules) {
  const textSchema = createTextSchema({...rules, min: 0}).optional();
  return z
    .object({ar: textSchema, en: textSchema})
    .overwrite(({ar, en}): LocalizedText => ({
      ...(ar ? {ar} : {}),
      ...(en ? {en} : {}),
    }))
    .refine(text => rules.min === 0 || Boolean(text.ar ?? text.en), {
      params: {code: 'required'},
    });
}

/** A refinement for arrays whose items carry an id. */
export function checkUniqueIds(
  items: {id?: string}[],
  context: z.RefinementCtx,
) {
  const seenIds = new Set<string>();
  items.forEach(({id}, index) => {
    if (id === undefined) {
      return;
    }
    if (seenIds.has(id)) {
      context.addIssue(createIssue('duplicate', {path: [index, 'id']}));
    }
    seenIds.add(id);
  });
}

export const pageQuerySchema = localeQuerySchema.extend({
  cursor: z.string().max(500).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.maxPageSize)
    .default(limits.defaultPageSize),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export type Page<Item> = {
  items: Item[];
  nextCursor: string | null;
  fallback?: boolean;
};

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** fallback is true when the items are in the language that was not asked for. */
export function createPublicPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
) {
  return createPageSchema(itemSchema).extend({fallback: z.boolean()});
}
