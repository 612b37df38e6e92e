import {z} from 'zod';
import {createEditorItemRoutes} from '../http/editorRoutes';
import {createIssue} from '../http/fieldErrors';
import type {RouteTable} from '../http/route';
import {
  createLocalizedTextSchema,
  createPageSchema,
  createPublicPageSchema,
  createSelectionSchema,
  hasSupportedYear,
  idParamsSchema,
  idSchema,
  languageSchema,
  localeQuerySchema,
  localizedTextSchema,
  pageQuerySchema,
  searchTextSchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';
import {trimText} from '../text/normalize';
import {
  editorFormFieldSchema,
  formFieldSchema,
  formInputSchema,
  typedNumberSchema,
} from './forms';
import {coverUrlSchema} from './media';

export const eventStatuses = ['draft', 'published', 'cancelled'] as const;
const eventStatusSchema = z.enum(eventStatuses);

const eventTimeNames = ['startsAt', 'endsAt', 'applyDeadline'] as const;
export type EventTimeName = (typeof eventTimeNames)[number];

export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  location: z.string(),
  language: languageSchema,
  coverUrl: z.string().nullable(),
  status: eventStatusSchema,
  timeZone: z.string(),
  timeZoneName: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  applyDeadline: z.string(),
  /** The venue's offset in minutes at each instant: phones carry no zone data. */
  utcOffsets: z.record(z.enum(eventTimeNames), z.number()),
  capacity: z.number().nullable(),
  placesLeft: z.number().nullable(),
  formId: z.string(),
  fields: z.array(formFieldSchema),
  mediaCount: z.number(),
  albumIds: z.array(z.string()),
  version: z.number(),
});
export type NetworkEvent = z.infer<typeof eventSchema>;

export function isOpenForApplications(
  event: {status: NetworkEvent['status']; applyDeadline: string | Date},
  now: Date,
): boolean {
  return event.status === 'published' && now < new Date(event.applyDeadline);
}

/** Wall-clock time at the venue, such as 2027-01-20T18:00. */
export const VENUE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

const venueTimeSchema = createSelectionSchema(
  z.iso
    .datetime({local: true})
    .regex(/T\d\d:\d\d(:00)?$/)
    .refine(hasSupportedYear)
    .overwrite(time => time.slice(0, VENUE_TIME_FORMAT.length)),
);

const capacitySchema = z
  .union([z.number(), z.string()])
  .nullish()
  .transform(input =>
    trimText(String(input ?? '')) === '' ? null : (input ?? null),
  )
  .pipe(
    typedNumberSchema
      .pipe(
        z
          .number()
          .refine(Number.isInteger, {params: {code: 'notAnInteger'}})
          .min(1)
          .max(limits.eventCapacity),
      )
      .nullable(),
  );

export const eventInputSchema = z
  .object({
    id: idSchema.optional(),
    title: createLocalizedTextSchema({max: limits.titleLength}),
    description: createLocalizedTextSchema({
      max: limits.eventDescriptionLength,
      multiline: true,
    }),
    location: createLocalizedTextSchema({
      max: limits.titleLength,
      multiline: true,
    }),
    coverUrl: coverUrlSchema,
    timeZone: createSelectionSchema(z.string().regex(/^[\w+/-]{1,64}$/)),
    startsAt: venueTimeSchema,
    endsAt: venueTimeSchema,
    applyDeadline: venueTimeSchema,
    capacity: capacitySchema,
    status: eventStatusSchema,
    fields: formInputSchema,
  })
  .superRefine(({startsAt, endsAt, applyDeadline}, context) => {
    if (endsAt <= startsAt) {
      context.addIssue(createIssue('endNotAfterStart', {path: ['endsAt']}));
    }
    if (applyDeadline > startsAt) {
      context.addIssue(
        createIssue('deadlineAfterStart', {path: ['applyDeadline']}),
      );
    }
  });
export type EventInput = z.infer<typeof eventInputSchema>;

/** Its three times are venue times, as the editor entered them. */
const editorEventSchema = eventSchema
  .pick({
    id: true,
    coverUrl: true,
    status: true,
    timeZone: true,
    startsAt: true,
    endsAt: true,
    applyDeadline: true,
    capacity: true,
    version: true,
  })
  .extend({
    title: localizedTextSchema,
    description: localizedTextSchema,
    location: localizedTextSchema,
    fields: z.array(editorFormFieldSchema),
    isOver: z.boolean(),
    applicationCounts: z.object({
      submitted: z.number(),
      accepted: z.number(),
      declined: z.number(),
      withdrawn: z.number(),
    }),
  });
export type EditorEvent = z.infer<typeof editorEventSchema>;

const timeZoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  /** Its city and countries in both languages, to search by. */
  keywords: z.string(),
  utcOffset: z.number(),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

const editorRoutes = createEditorItemRoutes('/editor/events', {
  item: editorEventSchema,
  createBody: eventInputSchema,
  updateBody: eventInputSchema.safeExtend({version: versionSchema}),
});

export const eventRoutes = {
  listEvents: {
    method: 'GET',
    path: '/events',
    access: 'anyone',
    query: pageQuerySchema,
    response: createPublicPageSchema(eventSchema).extend({
      /** Upcoming events that this list leaves out for their language. */
      otherLanguageCount: z.number(),
    }),
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    access: 'anyone',
    params: idParamsSchema,
    query: localeQuerySchema,
    response: eventSchema,
  },
  listEditorEvents: {
    method: 'GET',
    path: '/editor/events',
    access: 'editor',
    query: pageQuerySchema.extend({
      q: searchTextSchema.optional(),
      status: z.enum([...eventStatuses, 'withApplications']).optional(),
    }),
    response: createPageSchema(editorEventSchema),
  },
  getEditorEvent: editorRoutes.get,
  createEvent: editorRoutes.create,
  updateEvent: editorRoutes.update,
  deleteEvent: editorRoutes.delete,
  cancelEvent: {
    method: 'POST',
    path: '/editor/events/:id/cancel',
    access: 'editor',
    params: idParamsSchema,
    response: editorEventSchema,
  },
  listTimeZones: {
    method: 'GET',
    path: '/editor/time-zones',
    access: 'editor',
    query: localeQuerySchema,
    response: createPageSchema(timeZoneSchema),
  },
} as const satisfies RouteTable;
