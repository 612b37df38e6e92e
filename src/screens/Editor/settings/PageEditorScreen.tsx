import {
  getOtherLanguage,
  limits,
  pageInputSchema,
  selectText,
  type EditorPage,
  type PageName,
} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useAppLanguage} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {EditorFormScreen} from '../forms/EditorFormScreen';
import {EditorItemLoader, type LoadedItem} from '../forms/EditorItemLoader';
import type {EditorKind, EditorValues} from '../forms/editorKind';
import {ListBuilder} from '../forms/ListBuilder';
import {MarkdownField} from '../forms/MarkdownField';
import {useEditorForm} from '../forms/useEditorForm';
import {ContactEditor, type Contact} from './ContactEditor';

type PageValues = EditorValues & Pick<EditorPage, 'body' | 'contacts'>;

/** A page's id is its name. Both pages always exist. */
const pageKind: EditorKind<PageValues, z.output<typeof pageInputSchema>> = {
  draftPrefix: 'page:',
  schema: pageInputSchema,
  createValues: () => ({version: 1, body: {}, contacts: []}),
  loadValues: (api, name) =>
    api.request('getEditorPage', {params: {name: name as PageName}}),
  updateItem: (api, name, body) =>
    api.request('updatePage', {params: {name: name as PageName}, body}),
};

function PageForm({title, ...item}: LoadedItem<PageValues> & {title: string}) {
  const {t} = useTranslation();
  const appLanguage = useAppLanguage();
  return (
    <EditorFormScreen title={title} editor={useEditorForm(pageKind, item)}>
      {item.id === 'help' && (
        <ListBuilder<Contact>
          name="contacts"
          label={t('settings.contacts')}
          hint={t('settings.contactsHint')}
          addLabel={t('settings.addContact')}
          maxCount={limits.contactsPerPage}
          createItem={() => ({name: {}, details: {}, phone: ''})}
          describeItem={contact => ({
            title: selectText(contact.name, appLanguage),
            description: selectText(contact.details, appLanguage),
          })}
          ItemEditor={ContactEditor}
        />
      )}
      {[appLanguage, getOtherLanguage(appLanguage)].map(language => (
        <MarkdownField
          key={language}
          name={`body.${language}`}
          label={`${t('articleEditor.body')} (${t(`language.names.${language}`)})`}
          hint={t('settings.pageTextHint')}
          language={language}
        />
      ))}
    </EditorFormScreen>
  );
}

export function PageEditorScreen({route}: ScreenProps<'PageEditor'>) {
  const {t} = useTranslation();
  const title = t(`${route.params.name}.title`);
  return (
    <EditorItemLoader
      title={title}
      kind={pageKind}
      params={{id: route.params.name}}>
      {item => <PageForm {...item} title={title} />}
    </EditorItemLoader>
  );
}
