import {hashKey} from '@tanstack/react-query';
import type {Api} from '../../../services/api/createApi';
import {getErrorCode} from '../../../services/api/RequestError';
import type {EditorKind, EditorValues} from './editorKind';

/** Creates or updates an item. Safe to repeat after a lost response. */
export async function sendItem<Values extends EditorValues, Input>(
  api: Api,
  kind: EditorKind<Values, Input>,
  {
    id,
    input,
    version,
    wasCreateTried,
  }: EditorValues & {id: string; input: Input},
) {
  async function isInputStored() {
    const storedInput = kind.schema.safeParse(
      await kind.loadValues(api, id),
    ).data;
    // hashKey is JSON with sorted keys.
    return hashKey([{...storedInput, id}]) === hashKey([{...input, id}]);
  }

  async function updateVersion(readVersion: number) {
    try {
      await kind.updateItem(api, id, {...input, version: readVersion});
    } catch (error) {
      // The newer version may be this editor's own earlier request.
      if (getErrorCode(error) !== 'staleVersion' || !(await isInputStored())) {
        throw error;
      }
    }
  }

  if (version > 0) {
    await updateVersion(version);
    return;
  }
  await kind.createItem?.(api, {...input, id});
  if (wasCreateTried) {
    // If the earlier request was stored, the repeat above changed nothing.
    await updateVersion(1);
  }
}
