import type {z} from 'zod';

export const API_PREFIX = '/v1';

/**
 * Who may call a route. "anyone" ignores the bearer token; "guestOrMember"
 * accepts no token but refuses an invalid one.
 */
export type Access = 'anyone' | 'guestOrMember' | 'member' | 'editor';

export type RouteDefinition = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** The success status, when it is not 200. */
  status?: number;
  /** Set for routes that are not JSON in both directions. */
  transport?: 'upload' | 'download' | 'socket';
};

export type RouteTable = Record<string, RouteDefinition>;
