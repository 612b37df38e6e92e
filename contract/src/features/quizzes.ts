import {z} from 'zod';
import {createEditorItemRoutes} from '../http/editorRoutes';
import {createIssue} from '../http/fieldErrors';
import type {RouteTable} from '../http/route';
import {
  checkUniqueIds,
  createPageSchema,
  createPublicPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  pageQuerySchema,
  publicationStatusSchema,
  searchTextSchema,
  titleSchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';

const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  options: z.array(z.string()),
});
export type Question = z.infer<typeof questionSchema>;

const quizSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  language: languageSchema,
  publishedAt: z.string(),
  questionCount: z.number(),
  questions: z.array(questionSchema),
  translationId: z.string().nullable(),
  version: z.number(),
});
export type Quiz = z.infer<typeof quizSchema>;

const longTextSchema = createTextSchema({
  min: 0,
  max: limits.longTextLength,
  multiline: true,
});
const optionIndexSchema = z
  .int()
  .min(0)
  .max(limits.maxOptionsPerQuestion - 1);

const questionInputSchema = z.object({
  id: idSchema.optional(),
  text: longTextSchema,
  options: z
    .array(createTextSchema({min: 0, max: limits.titleLength}))
    .max(limits.maxOptionsPerQuestion),
  correctIndex: optionIndexSchema.nullable().default(null),
  explanation: longTextSchema.nullable().default(null),
});
type QuestionInput = z.infer<typeof questionInputSchema>;

function checkQuestionIsComplete(
  question: QuestionInput,
  index: number,
  context: z.RefinementCtx,
) {
  const getPath = (...keys: PropertyKey[]) => ['questions', index, ...keys];
  const {text, options, correctIndex} = question;
  if (!text) {
    context.addIssue(createIssue('required', {path: getPath('text')}));
  }
  if (options.length < limits.minOptionsPerQuestion) {
    context.addIssue(
      createIssue('tooFew', {
        path: getPath('options'),
        limit: limits.minOptionsPerQuestion,
      }),
    );
  }
  options.forEach((option, optionIndex) => {
    if (!option || options.indexOf(option) < optionIndex) {
      context.addIssue(
        createIssue(option ? 'duplicate' : 'required', {
          path: getPath('options', optionIndex),
        }),
      );
    }
  });
  if (correctIndex === null || correctIndex >= options.length) {
    context.addIssue(
      createIssue('noCorrectOption', {path: getPath('correctIndex')}),
    );
  }
}

/** A draft may be incomplete; a published quiz may not. */
export const quizInputSchema = z
  .object({
    id: idSchema.optional(),
    title: titleSchema,
    description: longTextSchema.default(''),
    language: languageSchema,
    status: publicationStatusSchema,
    translationOf: idSchema.nullish(),
    questions: z
      .array(questionInputSchema)
      .max(limits.questionsPerQuiz)
      .superRefine(checkUniqueIds),
  })
  .superRefine(({status, questions}, context) => {
    if (status === 'draft') {
      return;
    }
    if (questions.length === 0) {
      context.addIssue(createIssue('tooFew', {path: ['questions'], limit: 1}));
    }
    questions.forEach((question, index) =>
      checkQuestionIsComplete(question, index, context),
    );
  });
export type QuizInput = z.infer<typeof quizInputSchema>;

const editorQuestionSchema = questionSchema.extend({
  correctIndex: z.number().nullable(),
  explanation: z.string().nullable(),
});
export type EditorQuestion = z.infer<typeof editorQuestionSchema>;

const editorQuizSchema = quizSchema.omit({translationId: true}).extend({
  status: publicationStatusSchema,
  publishedAt: z.string().nullable(),
  translationOf: z.string().nullable(),
  questions: z.array(editorQuestionSchema),
});
export type EditorQuiz = z.infer<typeof editorQuizSchema>;

const editorRoutes = createEditorItemRoutes('/editor/quizzes', {
  item: editorQuizSchema,
  createBody: quizInputSchema,
  updateBody: quizInputSchema.safeExtend({version: versionSchema}),
});

export const quizRoutes = {
  listQuizzes: {
    method: 'GET',
    path: '/quizzes',
    access: 'anyone',
    query: pageQuerySchema,
    response: createPublicPageSchema(quizSchema),
  },
  getQuiz: {
    method: 'GET',
    path: '/quizzes/:id',
    access: 'anyone',
    params: idParamsSchema,
    response: quizSchema,
  },
  listEditorQuizzes: {
    method: 'GET',
    path: '/editor/quizzes',
    access: 'editor',
    query: pageQuerySchema.extend({
      q: searchTextSchema.optional(),
      status: publicationStatusSchema.optional(),
    }),
    response: createPageSchema(editorQuizSchema),
  },
  getEditorQuiz: editorRoutes.get,
  createQuiz: editorRoutes.create,
  updateQuiz: editorRoutes.update,
  deleteQuiz: editorRoutes.delete,
} as const satisfies RouteTable;
