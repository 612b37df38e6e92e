import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createLocalizedTextSchema,
  languageSchema,
  localeQuerySchema,
  localizedTextSchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';
import {normalizeCredential} from './accounts';

const pageNameSchema = z.enum(['about', 'help']);
export type PageName = z.infer<typeof pageNameSchema>;

const pageParamsSchema = z.object({name: pageNameSchema});

const contentPageSchema = z.object({
  name: pageNameSchema,
  body: z.string(),
  language: languageSchema,
  contacts: z.array(
    z.object({name: z.string(), details: z.string(), phone: z.string()}),
  ),
});

const phoneSchema = z
  .string()
  .overwrite(text => normalizeCredential(text).replace(/[\u2010-\u2015]/g, '-'))
  .refine(phone => /^\(?[+*]?\d[\d ().*-]{0,22}[\d#]$/.test(phone), {
    params: {code: 'invalidPhone'},
  });

export const pageInputSchema = z.object({
  body: createLocalizedTextSchema({
    min: 0,
    max: limits.articleBodyLength,
    multiline: true,
  }),
  contacts: z
    .array(
      z.object({
        name: createLocalizedTextSchema({max: limits.titleLength}),
        details: createLocalizedTextSchema({min: 0, max: limits.titleLength}),
        phone: phoneSchema,
      }),
    )
    .max(limits.contactsPerPage)
    .default([]),
});

const editorPageSchema = z.object({
  name: pageNameSchema,
  body: localizedTextSchema,
  contacts: z.array(
    z.object({
      name: localizedTextSchema,
      details: localizedTextSchema,
      phone: z.string(),
    }),
  ),
  version: z.number(),
});
export type EditorPage = z.infer<typeof editorPageSchema>;

export const pageRoutes = {
  getPage: {
    method: 'GET',
    path: '/pages/:name',
    access: 'anyone',
    params: pageParamsSchema,
    query: localeQuerySchema,
    response: contentPageSchema,
  },
  getEditorPage: {
    method: 'GET',
    path: '/editor/pages/:name',
    access: 'editor',
    params: pageParamsSchema,
    response: editorPageSchema,
  },
  updatePage: {
    method: 'PUT',
    path: '/editor/pages/:name',
    access: 'editor',
    params: pageParamsSchema,
    body: pageInputSchema.extend({version: versionSchema}),
    response: editorPageSchema,
  },
} as const satisfies RouteTable;
