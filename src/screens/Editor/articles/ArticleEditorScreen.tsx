import {articleKinds, getCoverSeed, summarizeMarkdown} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '../../../components/basics';
import {ChipField, TopicField} from '../../../components/forms/ChipField';
import {TextField} from '../../../components/forms/TextField';
import {useOverlays} from '../../../context/overlays';
import {useFormats} from '../../../hooks/useFormats';
import type {ScreenProps} from '../../../navigation/types';
import {CoverField} from '../forms/CoverField';
import {DateTimeField} from '../forms/DateTimeField';
import {EditorFormScreen} from '../forms/EditorFormScreen';
import {EditorItemLoader, type LoadedItem} from '../forms/EditorItemLoader';
import {LanguageField} from '../forms/LocalizedField';
import {MarkdownField} from '../forms/MarkdownField';
import {PublishButtons} from '../forms/PublishButtons';
import {TranslationLink} from '../forms/TranslationLink';
import {useEditorForm} from '../forms/useEditorForm';
import {
  articleKind,
  getDefaultScheduleTime,
  type ArticleValues,
} from './articleKind';

function ArticleForm(item: LoadedItem<ArticleValues>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormats();
  const {showToast} = useOverlays();
  const editor = useEditorForm(articleKind, item, closeEditor);
  const [kind, language, timing] = editor.form.watch([
    'kind',
    'language',
    'timing',
  ]);
  const isPublished = item.savedValues.status === 'published';
  const isVisible = isPublished && item.savedValues.timing === 'now';
  const coverSeed = editor.form.getValues('coverSeed') ?? getCoverSeed(item.id);

  function closeEditor(outcome: 'saved' | 'deleted'): void {
    const values = editor.form.getValues();
    if (outcome === 'saved' && values.status === 'published' && !isVisible) {
      showToast(
        values.timing === 'later'
          ? t('articleEditor.scheduledToast', {
              time: formatDate(values.scheduledAt, 'dateAndTime'),
            })
          : t('editor.publishedToast'),
      );
    }
    navigation.goBack();
  }

  function openPreview() {
    const values = editor.form.getValues();
    const {excerpt, readingMinutes} = summarizeMarkdown(values.body);
    const publicationTime =
      timing === 'later' ? values.scheduledAt : isVisible && values.publishedAt;
    const publishedAt = moment(publicationTime || undefined).toISOString();
    navigation.navigate('ArticlePreview', {
      article: {
        ...values,
        id: item.id,
        title: values.title || t('editor.untitled'),
        coverSeed,
        excerpt,
        readingMinutes,
        publishedAt,
        translationId: null,
      },
    });
  }

  return (
    <EditorFormScreen
      title={t(`reading.kinds.${kind}`)}
      editor={editor}
      deleteMessage={t('articleEditor.deleteMessage')}
      onPreview={openPreview}
      footer={
        <PublishButtons
          isPublished={isVisible}
          publishLabel={
            timing === 'later' ? t('articleEditor.schedule') : undefined
          }
          save={editor.save}
        />
      }>
      <Row isWrapping style={styles.choices}>
        <ChipField
          name="kind"
          label={t('articleEditor.kind')}
          choices={articleKinds.map(value => ({
            value,
            label: t(`reading.kinds.${value}`),
          }))}
        />
        <LanguageField />
      </Row>
      <TextField name="title" label={t('editor.title')} language={language} />
      <MarkdownField
        name="body"
        label={t('articleEditor.body')}
        language={language}
      />
      <TopicField />
      <CoverField itemId={item.id} coverSeed={coverSeed} />
      {(!isVisible || timing === 'later') && (
        <ChipField
          name="timing"
          label={t('articleEditor.timing')}
          choices={(['now', 'later'] as const).map(value => ({
            value,
            label: t(`articleEditor.timings.${value}`),
          }))}
        />
      )}
      {timing === 'later' && (
        <DateTimeField
          name="scheduledAt"
          label={t('articleEditor.scheduledAt')}
          hint={t('articleEditor.scheduledAtHint')}
          suggestion={getDefaultScheduleTime(moment().add(1, 'day'))}
        />
      )}
      <TranslationLink screen="ArticleEditor" item={item} />
    </EditorFormScreen>
  );
}

export function ArticleEditorScreen({route}: ScreenProps<'ArticleEditor'>) {
  const {t} = useTranslation();
  return (
    <EditorItemLoader
      title={t('reading.kinds.article')}
      kind={articleKind}
      params={route.params}>
      {item => <ArticleForm {...item} />}
    </EditorItemLoader>
  );
}

const styles = StyleSheet.create({choices: {justifyContent: 'space-between'}});
