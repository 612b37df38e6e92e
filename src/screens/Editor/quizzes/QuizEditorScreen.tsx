import {limits, quizInputSchema, type EditorQuestion} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/forms/TextField';
import {useOverlays} from '../../../context/overlays';
import type {ScreenProps} from '../../../navigation/types';
import {createId} from '../../../utils/createId';
import {EditorFormScreen} from '../forms/EditorFormScreen';
import {EditorItemLoader, type LoadedItem} from '../forms/EditorItemLoader';
import {ListBuilder} from '../forms/ListBuilder';
import {LanguageField} from '../forms/LocalizedField';
import {PublishButtons} from '../forms/PublishButtons';
import {TranslationLink} from '../forms/TranslationLink';
import {useEditorForm} from '../forms/useEditorForm';
import {QuestionEditor} from './QuestionEditor';
import {quizKind, type QuizValues} from './quizKind';

function createQuestion(): EditorQuestion {
  return {
    id: createId(),
    text: '',
    options: ['', ''],
    correctIndex: null,
    explanation: null,
  };
}

function QuizForm(item: LoadedItem<QuizValues>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useOverlays();
  const editor = useEditorForm(quizKind, item);
  const language = editor.form.watch('language');

  function previewReadyQuestions() {
    const values = editor.form.getValues();
    const title = values.title || t('editor.untitled');
    const questions = values.questions.filter(
      question =>
        quizInputSchema.safeParse({
          title,
          language,
          status: 'published',
          questions: [question],
        }).success,
    );
    if (questions.length === 0) {
      showToast(t('quizEditor.nothingToPreview'));
      return;
    }
    if (questions.length < values.questions.length) {
      showToast(t('quizEditor.partialPreview'));
    }
    navigation.navigate('QuizPreview', {title, language, questions});
  }

  return (
    <EditorFormScreen
      title={t(editor.isNew ? 'quizEditor.new' : 'quizzes.quiz')}
      editor={editor}
      deleteMessage={t('quizEditor.deleteMessage')}
      onPreview={previewReadyQuestions}
      footer={
        <PublishButtons
          isPublished={item.savedValues.status === 'published'}
          save={editor.save}
        />
      }>
      <LanguageField />
      <TextField name="title" label={t('editor.title')} language={language} />
      <TextField
        name="description"
        label={t('editor.description')}
        language={language}
        multiline
        minHeight={76}
      />
      <ListBuilder
        name="questions"
        label={t('quizEditor.questions')}
        addLabel={t('editor.addQuestion')}
        maxCount={limits.questionsPerQuiz}
        createItem={createQuestion}
        duplicateItem={question => ({...question, id: createId()})}
        describeItem={question => ({
          title: question.text,
          description: question.options[question.correctIndex ?? -1],
        })}
        ItemEditor={QuestionEditor}
      />
      <TranslationLink screen="QuizEditor" item={item} />
    </EditorFormScreen>
  );
}

export function QuizEditorScreen({route}: ScreenProps<'QuizEditor'>) {
  const {t} = useTranslation();
  return (
    <EditorItemLoader
      title={t('quizzes.quiz')}
      kind={quizKind}
      params={route.params}>
      {item => <QuizForm {...item} />}
    </EditorItemLoader>
  );
}
