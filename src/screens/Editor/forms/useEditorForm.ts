import {useNavigation} from '@react-navigation/native';
import type {Path, PathValue} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {useDraftForm} from '../../../hooks/useValidatedForm';
import {getErrorCode} from '../../../services/api/RequestError';
import type {LoadedItem} from './EditorItemLoader';
import type {EditorKind, EditorValues} from './editorKind';
import {useState} from 'react';

export function useEditorForm<Values extends EditorValues, Input>(
  kind: EditorKind<Values, Input>,
  {id, savedValues, reloadItem}: LoadedItem<Values>,
  onFinished?: (outcome: 'saved' | 'deleted') => void,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, queryClient, syncCache} = useServices();
  const {askToConfirm, showToast} = useOverlays();
  const {form, submitForm, discardDraft} = useDraftForm(
    kind.draftPrefix + id,
    kind.schema,
    savedValues,
  );
  const [conflict, setConflict] = useState<'staleVersion' | 'notFound'>();

  function setValues(values: Partial<Values | EditorValues>) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(
        name as Path<Values>,
        value as PathValue<Values, Path<Values>>,
      );
    }
  }

  function finishEditing(outcome: 'saved' | 'deleted') {
    discardDraft();
    queryClient.invalidateQueries();
    syncCache();
    showToast(t(`common.${outcome}`));
    (onFinished ?? navigation.goBack)(outcome);
  }

  async function sendInput(input: Input) {
    const {version, wasCreateTried} = form.getValues();
    if (version > 0) {
      return kind.updateItem(api, id, {...input, version});
    }
    setValues({wasCreateTried: true});
    await kind.createItem?.(api, {...input, id});
    if (wasCreateTried) {
      // If the earlier try was stored, the repeat above changed nothing.
      await kind.updateItem(api, id, {...input, version: 1});
    }
  }

  async function saveItem(values: Partial<Values | EditorValues> = {}) {
    setValues(values);
    try {
      await submitForm(
        input => sendInput(input).then(() => finishEditing('saved')),
        () => showToast(t('errors.invalidInput')),
      );
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'staleVersion' && code !== 'notFound') {
        throw error;
      }
      setConflict(code);
    }
  }

  return {
    form,
    conflict,
    draftKey: kind.draftPrefix + id,
    isNew: form.getValues().version === 0,
    save: useAction(saveItem),

    overwrite: useAction(async () => {
      const version =
        conflict === 'notFound' ? 0 : (await kind.loadValues(api, id)).version;
      if (
        version === 0 ||
        (await askToConfirm({
          title: t('editor.overwriteTitle'),
          message: t('editor.overwriteMessage'),
          confirmLabel: t('editor.overwrite'),
        }))
      ) {
        await saveItem({version});
      }
    }),

    discard: useAction(async () => {
      if (
        await askToConfirm({
          title: t('common.discardTitle'),
          message: t('common.discardMessage'),
          confirmLabel: t('common.discard'),
        })
      ) {
        discardDraft();
        (form.getValues().version === 0 && !conflict
          ? navigation.goBack
          : reloadItem)();
      }
    }),

    deletion: useAction(async (message: string) => {
      if (
        await askToConfirm({
          title: t('editor.deleteTitle'),
          message,
          confirmLabel: t('common.delete'),
        })
      ) {
        await kind.deleteItem?.(api, id);
        finishEditing('deleted');
      }
    }),
  };
}
export type EditorForm<Values extends EditorValues, Input> = ReturnType<
  typeof useEditorForm<Values, Input>
>;
