import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createPageSchema,
  emptySchema,
  languageSchema,
  pageQuerySchema,
  titleSchema,
} from '../http/schemas';

export const notificationTypes = [
  'quiz',
  'event',
  'reminder',
  'changed',
  'cancelled',
  'application',
  'moderation',
] as const;
export type NotificationType = (typeof notificationTypes)[number];

/** The types that each of a member's toggles turns on and off. */
export const toggledTypes = {
  notifyEvents: ['event', 'reminder'],
  notifyQuizzes: ['quiz'],
} as const;
export type NotificationToggle = keyof typeof toggledTypes;

/** A WebSocket client passes its token as the subprotocols ["bearer", token]. */
export const SOCKET_PROTOCOL = 'bearer';
export const SESSION_ENDED_CLOSE_CODE = 4401;

const alertSchema = z.object({
  /** Stable across the server and the phone, so that each alert shows once. */
  key: z.string(),
  type: z.enum(notificationTypes),
  /** What a tap opens: a quiz id, an event id or a moderation queue. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

const notificationSchema = alertSchema.extend({
  sequence: z.number(),
  /** For the list inside the app, when title and body only say "an update". */
  detail: z.object({title: z.string(), body: z.string()}).optional(),
  createdAt: z.string(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

/** "eventsChanged" tells a phone to plan its reminders again, and is never shown. */
export const liveMessageSchema = z.union([
  notificationSchema,
  z.object({type: z.literal('eventsChanged')}),
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

const plannedReminderSchema = alertSchema.extend({showAt: z.string()});
export type PlannedReminder = z.infer<typeof plannedReminderSchema>;

const memberLocaleSchema = z.object({locale: languageSchema.optional()});

export const notificationRoutes = {
  registerDevice: {
    method: 'PUT',
    path: '/me/devices',
    access: 'member',
    body: z.object({
      pushToken: titleSchema,
      platform: z.enum(['ios', 'android']),
      locale: languageSchema,
    }),
    response: emptySchema,
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/me/devices',
    access: 'member',
    response: emptySchema,
  },
  listMyNotifications: {
    method: 'GET',
    path: '/me/notifications',
    access: 'member',
    query: pageQuerySchema.extend({
      ...memberLocaleSchema.shape,
      /** Only notifications with a greater sequence. */
      after: z.coerce.number<number>().int().min(0).default(0),
    }),
    response: createPageSchema(notificationSchema),
  },
  listMyReminders: {
    method: 'GET',
    path: '/me/reminders',
    access: 'member',
    query: memberLocaleSchema,
    response: createPageSchema(plannedReminderSchema),
  },
  openLiveSocket: {
    method: 'GET',
    path: '/live',
    access: 'member',
    transport: 'socket',
    response: liveMessageSchema,
  },
} as const satisfies RouteTable;
