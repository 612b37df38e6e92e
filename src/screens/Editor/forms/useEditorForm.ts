import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Path, PathValue} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useOverlays} from '../../../context/overlays';
import {useAppSelector, useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {useDiscardPrompt} from '../../../hooks/useDiscardPrompt';
import {useDraftForm} from '../../../hooks/useValidatedForm';
import {getErrorCode} from '../../../services/api/RequestError';
import {selectDrafts} from '../../../store/selectors';
import type {LoadedItem} from './EditorItemLoader';
import type {EditorKind, EditorValues} from './editorKind';
import {sendItem} from './sendItem';

type Outcome = 'saved' | 'deleted';

export function useEditorForm<Values extends EditorValues, Input>(
  kind: EditorKind<Values, Input>,
  {id, savedValues, reloadItem}: LoadedItem<Values>,
  onFinished?: (outcome: Outcome) => void,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, queryClient, syncCache} = useServices();
  const {askToConfirm, showToast} = useOverlays();
  const draftKey = kind.draftPrefix + id;
  const hasDraft = useAppSelector(state => draftKey in selectDrafts(state));
  const {form, submitForm, discardDraft} = useDraftForm(
    draftKey,
    kind.schema,
    savedValues,
  );
  const confirmDiscard = useDiscardPrompt(draftKey);
  const [conflict, setConflict] = useState<'staleVersion' | 'notFound'>();
  const isNew = form.getValues().version === 0;

  function setValues(values: Partial<Values | EditorValues>) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(
        name as Path<Values>,
        value as PathValue<Values, Path<Values>>,
      );
    }
  }

  function finishEditing(outcome: Outcome, toastText: string) {
    discardDraft();
    queryClient.invalidateQueries();
    syncCache();
    showToast(toastText);
    // On a slow connection, the editor may be on another screen by now.
    if (navigation.isFocused()) {
      (onFinished ?? navigation.goBack)(outcome);
    }
  }

  async function sendInput(input: Input) {
    const {version, status, wasCreateTried} = form.getValues();
    if (version === 0) {
      setValues({wasCreateTried: true});
    }
    Keyboard.dismiss();
    await sendItem(api, kind, {id, input, version, wasCreateTried});
    const isNewlyPublished =
      status === 'published' && savedValues.status !== 'published';
    finishEditing(
      'saved',
      t(isNewlyPublished ? 'editor.publishedToast' : 'common.saved'),
    );
  }

  function showConflictOrThrow(error: unknown) {
    const code = getErrorCode(error);
    if (code !== 'staleVersion' && code !== 'notFound') {
      throw error;
    }
    setConflict(code);
  }

  function saveItem(values: Partial<Values | EditorValues>) {
    setValues(values);
    return submitForm(sendInput, () => {
      showToast(t('errors.invalidInput'));
      if (!hasDraft) {
        // Nothing was typed, so the draft holds only the values set above.
        discardDraft();
      }
    });
  }

  async function overwriteItem() {
    if (conflict === 'notFound') {
      return saveItem({version: 0});
    }
    const {version} = await kind.loadValues(api, id);
    const isConfirmed = await askToConfirm({
      title: t('editor.overwriteTitle'),
      message: t('editor.overwriteMessage'),
      confirmLabel: t('editor.overwrite'),
    });
    if (isConfirmed) {
      await saveItem({version});
    }
  }

  async function discardChanges() {
    if (!(await confirmDiscard())) {
      return;
    }
    if (isNew && !conflict) {
      navigation.goBack();
    } else {
      reloadItem();
    }
  }

  async function deleteItem(message: string) {
    const isConfirmed = await askToConfirm({
      title: t('editor.deleteTitle'),
      message,
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await kind.deleteItem?.(api, id);
    } catch (error) {
      // Another editor, or a request whose response was lost, deleted it first.
      if (getErrorCode(error) !== 'notFound') {
        throw error;
      }
    }
    finishEditing('deleted', t('editor.deleted'));
  }

  return {
    form,
    conflict,
    hasDraft,
    isNew,
    save: useAction((values: Partial<Values | EditorValues> = {}) =>
      saveItem(values).catch(showConflictOrThrow),
    ),
    overwrite: useAction(() => overwriteItem().catch(showConflictOrThrow)),
    discard: useAction(discardChanges),
    deletion: useAction(deleteItem),
  };
}
export type EditorForm<Values extends EditorValues, Input> = ReturnType<
  typeof useEditorForm<Values, Input>
>;
