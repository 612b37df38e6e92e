import {limits, type storyRoutes} from '@halqa/contract';
import type {FastifyInstance} from 'fastify';
import {requireRow} from '../database/queries';
import type {Handlers} from '../http/handlers';
import {createRateLimit} from '../http/rateLimit';
import {HOUR_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {
  createStory,
  eraseOwnStory,
  listOwnStories,
  updateOwnStory,
} from './authoring';
import {
  decideStory,
  eraseModeratedStory,
  getModeratedStory,
  listModeratedStories,
} from './moderation';
import {
  findApprovedStories,
  listApprovedStories,
  toStoryWithStatus,
} from './reading';
import {reportStory} from './reporting';

export function createStoryHandlers(
  context: Context,
  app: FastifyInstance,
): Handlers<typeof storyRoutes> {
  const enforceReportLimit = createRateLimit(app, 'tooManyReports', {
    max: limits.reportsPerHour,
    timeWindow: HOUR_MS,
    keyGenerator: request => String(request.session?.user.id),
  });

  return {
    listStories: ({query}) => listApprovedStories(context, query),
    getStory: ({params}) =>
      findApprovedStories(context, [params.id]).then(requireRow),
    listMyStories: ({query, session}) =>
      listOwnStories(context, session.user.id, query),
    createStory: ({body, session}) =>
      createStory(context, session.user.id, body).then(toStoryWithStatus),
    updateStory: ({params, body, session}) =>
      updateOwnStory(context, session.user.id, {params, body}).then(
        toStoryWithStatus,
      ),

    async deleteStory({params, session}) {
      await eraseOwnStory(context, session.user.id, params.id);
      return {};
    },

    async reportStory({params, body, session, request}) {
      await enforceReportLimit(request);
      await reportStory(context, {
        userId: session.user.id,
        storyId: params.id,
        reason: body.reason,
      });
      return {};
    },

    listModeratedStories: ({query}) => listModeratedStories(context, query),
    getModeratedStory: ({params}) =>
      getModeratedStory(context.database, params.id),
    decideStory: input => decideStory(context, input),

    async deleteModeratedStory({params}) {
      await eraseModeratedStory(context, params.id);
      return {};
    },
  };
}
