import {SOCKET_PROTOCOL, type Access} from '@halqa/contract';
import type {FastifyRequest} from 'fastify';
import {findSession, type ActiveSession} from '../accounts/sessions';
import type {Context} from '../runtime/context';
import {ApiError} from './ApiError';

declare module 'fastify' {
  interface FastifyRequest {
    session: ActiveSession | null;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}

const BEARER_CREDENTIALS = new RegExp(`^${SOCKET_PROTOCOL}[ ,]+(\\S+)$`, 'i');

export function createAccessCheck(context: Context, access: Access) {
  return async function checkAccess(request: FastifyRequest) {
    const credentials =
      request.headers.authorization ??
      request.headers['sec-websocket-protocol'];
    if (
      access === 'anyone' ||
      (access === 'guestOrMember' && credentials === undefined)
    ) {
      return;
    }
    const token = credentials?.match(BEARER_CREDENTIALS)?.[1];
    request.session = token ? await findSession(context, token) : null;
    if (!request.session) {
      throw new ApiError('unauthenticated');
    }
    if (access === 'editor' && request.session.user.role !== 'editor') {
      throw new ApiError('forbidden');
    }
  };
}
