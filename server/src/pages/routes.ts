import {
  selectTextLanguage,
  selectText,
  summarizeMarkdown,
  type PageName,
  type pageRoutes,
} from '@halqa/contract';
import {eq} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {requireRow, requireVersion} from '../database/queries';
import type {Handlers} from '../http/handlers';
import {deleteReleasedImages, setImageUses} from '../media/imageUses';
import type {Context} from '../runtime/context';
import {pages} from './tables';

function selectPage(executor: Executor, name: PageName) {
  return executor.select().from(pages).where(eq(pages.name, name));
}

export function createPageHandlers(
  context: Context,
): Handlers<typeof pageRoutes> {
  const {database} = context;
  return {
    async getPage({params: {name}, query: {locale}}) {
      const page = await selectPage(database, name).then(requireRow);
      const body = selectText(page.body, locale);
      return {
        name,
        body,
        language: body ? selectTextLanguage(page.body, locale) : locale,
        contacts: page.contacts.map(contact => ({
          name: selectText(contact.name, locale),
          details: selectText(contact.details, locale),
          phone: contact.phone,
        })),
      };
    },

    getEditorPage: ({params}) =>
      selectPage(database, params.name).then(requireRow),

    async updatePage({params: {name}, body: {body, contacts, version}}) {
      const page = await database.transaction(async transaction => {
        requireVersion(
          await selectPage(transaction, name).for('update').then(requireRow),
          version,
        );
        await setImageUses(transaction, name, {
          'body.ar': summarizeMarkdown(body.ar ?? '').imageUrls,
          'body.en': summarizeMarkdown(body.en ?? '').imageUrls,
        });
        return transaction
          .update(pages)
          .set({body, contacts, version: version + 1})
          .where(eq(pages.name, name))
          .returning()
          .then(requireRow);
      });
      await deleteReleasedImages(context);
      return page;
    },
  };
}
