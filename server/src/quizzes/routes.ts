import type {EditorQuiz, Quiz, quizRoutes} from '@halqa/contract';
import {and, eq, getTableColumns} from 'drizzle-orm';
import {containsTerms, requireRow} from '../database/queries';
import {selectTranslationId} from '../database/translations';
import type {Handlers} from '../http/handlers';
import {
  createCursor,
  createOrdering,
  loadLocalizedPage,
  loadPage,
} from '../http/pagination';
import type {Context} from '../runtime/context';
import {createQuiz, deleteQuiz, updateQuiz} from './editing';
import {quizzes, type QuizRow} from './tables';

type TranslatedRow = QuizRow & {translationId: string | null};

const newestFirst = createOrdering(quizzes.publishedAt, quizzes.id, 'desc');
const lastEditedFirst = createOrdering(quizzes.updatedAt, quizzes.id, 'desc');
const isPublished = eq(quizzes.status, 'published');

function toPublicQuiz(row: TranslatedRow): Quiz {
  return {
    ...row,
    publishedAt: (row.publishedAt ?? row.updatedAt).toISOString(),
    questionCount: row.questions.length,
    questions: row.questions.map(({id, text, options}) => ({
      id,
      text,
      options,
    })),
  };
}

function toEditorQuiz(row: TranslatedRow): EditorQuiz {
  return {
    ...row,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    questionCount: row.questions.length,
    translationOf: row.translationId,
  };
}

export function createQuizHandlers(
  context: Context,
): Handlers<typeof quizRoutes> {
  const {database, clock} = context;
  const selectQuizzes = (publicAt?: Date) =>
    database
      .select({
        ...getTableColumns(quizzes),
        translationId: selectTranslationId(quizzes, publicAt),
      })
      .from(quizzes);
  const getEditorQuiz = (id: string) =>
    selectQuizzes()
      .where(eq(quizzes.id, id))
      .then(requireRow)
      .then(toEditorQuiz);

  return {
    listQuizzes: ({query}) =>
      loadLocalizedPage(query, {
        loadRows: ({language, cursor, rowLimit}) =>
          selectQuizzes(clock.now())
            .where(
              and(
                isPublished,
                eq(quizzes.language, language),
                newestFirst.isAfter(cursor),
              ),
            )
            .orderBy(...newestFirst.columns)
            .limit(rowLimit),
        getCursor: row => createCursor(row.publishedAt, row.id),
        toItem: toPublicQuiz,
      }),

    getQuiz: ({params}) =>
      selectQuizzes(clock.now())
        .where(and(isPublished, eq(quizzes.id, params.id)))
        .then(requireRow)
        .then(toPublicQuiz),

    listEditorQuizzes({query}) {
      const filters = and(
        query.status && eq(quizzes.status, query.status),
        containsTerms(quizzes.searchText, query.q),
      );
      return loadPage(query, {
        loadRows: ({cursor, rowLimit}) =>
          selectQuizzes()
            .where(and(filters, lastEditedFirst.isAfter(cursor)))
            .orderBy(...lastEditedFirst.columns)
            .limit(rowLimit),
        getCursor: row => createCursor(row.updatedAt, row.id),
        toItem: toEditorQuiz,
      });
    },

    getEditorQuiz: ({params}) => getEditorQuiz(params.id),

    createQuiz: ({body}) => createQuiz(context, body).then(getEditorQuiz),

    async updateQuiz({params, body}) {
      await updateQuiz(context, params.id, body);
      return getEditorQuiz(params.id);
    },

    async deleteQuiz({params}) {
      await deleteQuiz(context, params.id);
      return {};
    },
  };
}
