import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  localeQuerySchema,
  pageQuerySchema,
  searchTextSchema,
} from '../http/schemas';
import {limits} from '../limits';
import {eventSchema} from './events';
import {answerSchema, formFieldSchema, rawAnswersSchema} from './forms';

export const applicationStatuses = [
  'submitted',
  'accepted',
  'declined',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

const decisionSchema = z.enum(['accepted', 'declined']);
export type ApplicationDecision = z.infer<typeof decisionSchema>;

export const exportMimeTypes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;
export type ExportFormat = keyof typeof exportMimeTypes;

const applicationSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  status: z.enum(applicationStatuses),
  answers: z.record(z.string(), answerSchema),
  /** The form as it was when the member answered it. */
  fields: z.array(formFieldSchema),
  createdAt: z.string(),
  updatedAt: z.string(),
});

const ownApplicationSchema = applicationSchema.extend({event: eventSchema});
export type OwnApplication = z.infer<typeof ownApplicationSchema>;

const editorApplicationSchema = applicationSchema.extend({
  displayName: z.string(),
  email: z.string(),
});
export type EditorApplication = z.infer<typeof editorApplicationSchema>;

export const applicationRoutes = {
  createApplication: {
    method: 'POST',
    path: '/events/:id/applications',
    access: 'member',
    params: idParamsSchema,
    query: localeQuerySchema,
    body: z.object({
      id: idSchema,
      answers: rawAnswersSchema,
      formId: idSchema.optional(),
    }),
    response: ownApplicationSchema,
    status: 201,
  },
  listMyApplications: {
    method: 'GET',
    path: '/me/applications',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(ownApplicationSchema),
  },
  withdrawApplication: {
    method: 'POST',
    path: '/applications/:id/withdraw',
    access: 'member',
    params: idParamsSchema,
    query: localeQuerySchema,
    response: ownApplicationSchema,
  },
  listEventApplications: {
    method: 'GET',
    path: '/editor/events/:id/applications',
    access: 'editor',
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      q: searchTextSchema.optional(),
      status: z.enum(applicationStatuses).optional(),
    }),
    response: createPageSchema(editorApplicationSchema),
  },
  decideApplication: {
    method: 'POST',
    path: '/editor/applications/:id/decision',
    access: 'editor',
    params: idParamsSchema,
    query: localeQuerySchema,
    body: z.object({status: decisionSchema}),
    response: editorApplicationSchema,
  },
  decideApplications: {
    method: 'POST',
    path: '/editor/events/:id/decisions',
    access: 'editor',
    params: idParamsSchema,
    query: localeQuerySchema,
    body: z.object({
      ids: z.array(idSchema).min(1).max(limits.decisionsPerRequest),
      status: decisionSchema,
    }),
    response: createPageSchema(editorApplicationSchema),
  },
  exportApplications: {
    method: 'GET',
    path: '/editor/events/:id/export',
    access: 'editor',
    transport: 'download',
    params: idParamsSchema,
    query: z.object({
      format: z.enum(['xlsx', 'csv']).default('xlsx'),
      locale: languageSchema.optional(),
    }),
    response: z.object({
      fileName: z.string(),
      mimeType: z.string(),
      content: z.custom<Uint8Array>(),
    }),
  },
} as const satisfies RouteTable;
