import type {z} from 'zod';
import {accountRoutes} from './features/accounts';
import {albumRoutes} from './features/albums';
import {applicationRoutes} from './features/applications';
import {articleRoutes} from './features/articles';
import {attemptRoutes} from './features/attempts';
import {changeRoutes} from './features/changes';
import {eventRoutes} from './features/events';
import {mediaRoutes} from './features/media';
import {notificationRoutes} from './features/notifications';
import {overviewRoutes} from './features/overview';
import {pageRoutes} from './features/pages';
import {quizRoutes} from './features/quizzes';
import {searchRoutes} from './features/search';
import {storyRoutes} from './features/stories';
import {topicRoutes} from './features/topics';
import {API_PREFIX} from './http/route';

export const routes = {
  ...accountRoutes,
  ...topicRoutes,
  ...articleRoutes,
  ...pageRoutes,
  ...searchRoutes,
  ...changeRoutes,
  ...storyRoutes,
  ...eventRoutes,
  ...applicationRoutes,
  ...quizRoutes,
  ...attemptRoutes,
  ...mediaRoutes,
  ...albumRoutes,
  ...notificationRoutes,
  ...overviewRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type RequestPart = 'params' | 'query' | 'body';

type PartInput<Name extends RouteName, Part extends RequestPart> =
  Routes[Name] extends Record<Part, infer Schema>
    ? object extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : Partial<Record<Part, never>>;

/** What a client passes. A part is optional when all of its keys are. */
export type RouteInput<Name extends RouteName> = PartInput<Name, 'params'> &
  PartInput<Name, 'query'> &
  PartInput<Name, 'body'>;

/** What a handler receives after validation. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart & keyof Routes[Name]]: z.output<Routes[Name][Part]>;
};

export type RouteResponse<Name extends RouteName> = z.output<
  Routes[Name]['response']
>;

export function buildRoutePath(
  name: RouteName,
  params: Record<string, unknown> = {},
): string {
  const path = routes[name].path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(String(params[key])),
  );
  return API_PREFIX + path;
}
