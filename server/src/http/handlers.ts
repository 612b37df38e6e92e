import type {
  RouteName,
  RouteRequest,
  RouteResponse,
  Routes,
} from '@halqa/contract';
import type {FastifyRequest} from 'fastify';
import type {ActiveSession} from '../accounts/sessions';

type SessionByAccess = {
  anyone: null;
  guestOrMember: ActiveSession | null;
  member: ActiveSession;
  editor: ActiveSession;
};

export type HandlerInput<Name extends RouteName> = RouteRequest<Name> & {
  session: SessionByAccess[Routes[Name]['access']];
  request: FastifyRequest;
};

/** One handler for each HTTP route of a table in the contract. */
export type Handlers<Table> = {
  [Name in Exclude<keyof Table & RouteName, 'openLiveSocket'>]: (
    input: HandlerInput<Name>,
  ) => Promise<RouteResponse<Name>>;
};
