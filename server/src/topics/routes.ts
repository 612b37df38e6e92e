import {
  selectTextLanguage,
  selectText,
  type topicRoutes,
} from '@halqa/contract';
import {eq} from 'drizzle-orm';
import {articles} from '../articles/tables';
import {insertRowOnce} from '../database/insertRowOnce';
import {requireRow, requireVersion} from '../database/queries';
import {ApiError} from '../http/ApiError';
import type {Handlers} from '../http/handlers';
import type {Context} from '../runtime/context';
import {stories} from '../stories/tables';
import {topics} from './tables';

export function createTopicHandlers({
  database,
}: Context): Handlers<typeof topicRoutes> {
  const selectTopics = () =>
    database.select().from(topics).orderBy(topics.position);
  const getTopic = (id: string) =>
    selectTopics().where(eq(topics.id, id)).then(requireRow);

  return {
    async listTopics({query: {locale}}) {
      const items = (await selectTopics()).map(({id, name, description}) => ({
        id,
        name: selectText(name, locale),
        description: selectText(description, locale),
        language: selectTextLanguage(name, locale),
      }));
      return {items, nextCursor: null, fallback: false};
    },

    listEditorTopics: async () => ({
      items: await selectTopics(),
      nextCursor: null,
    }),

    getEditorTopic: ({params}) => getTopic(params.id),

    createTopic: ({body}) =>
      insertRowOnce(database, {table: topics, id: body.id}, (transaction, id) =>
        transaction.insert(topics).values({...body, id}),
      ).then(getTopic),

    updateTopic: ({params, body: {name, description, version}}) =>
      database.transaction(async transaction => {
        const isTarget = eq(topics.id, params.id);
        requireVersion(
          await transaction
            .select()
            .from(topics)
            .where(isTarget)
            .for('no key update')
            .then(requireRow),
          version,
        );
        return transaction
          .update(topics)
          .set({name, description, version: version + 1})
          .where(isTarget)
          .returning()
          .then(requireRow);
      }),

    deleteTopic: ({params: {id}}) =>
      database.transaction(async transaction => {
        const allTopics = await transaction
          .select()
          .from(topics)
          .orderBy(topics.position)
          .for('update');
        requireRow(allTopics.filter(topic => topic.id === id));
        const articleCount = await transaction.$count(
          articles,
          eq(articles.topic, id),
        );
        const storyCount = await transaction.$count(
          stories,
          eq(stories.topic, id),
        );
        if (articleCount + storyCount > 0) {
          throw new ApiError('topicInUse');
        }
        if (allTopics.length === 1) {
          throw new ApiError('lastTopic');
        }
        await transaction.delete(topics).where(eq(topics.id, id));
        return {};
      }),
  };
}
