import type {articleRoutes} from '@halqa/contract';
import {requireRow} from '../database/queries';
import type {Handlers} from '../http/handlers';
import type {Context} from '../runtime/context';
import {createArticle, deleteArticle, updateArticle} from './editing';
import {getEditorArticle, listEditorArticles} from './editorLists';
import {findPublicArticles, listPublicArticles} from './reading';

export function createArticleHandlers(
  context: Context,
): Handlers<typeof articleRoutes> {
  return {
    listArticles: ({query}) => listPublicArticles(context, query),
    getArticle: ({params}) =>
      findPublicArticles(context, [params.id]).then(requireRow),
    listEditorArticles: ({query}) => listEditorArticles(context, query),
    getEditorArticle: ({params}) => getEditorArticle(context, params.id),

    async createArticle({body, session}) {
      const id = await createArticle(context, session.user.id, body);
      return getEditorArticle(context, id);
    },

    async updateArticle({params, body}) {
      await updateArticle(context, params.id, body);
      return getEditorArticle(context, params.id);
    },

    async deleteArticle({params}) {
      await deleteArticle(context, params.id);
      return {};
    },
  };
}
