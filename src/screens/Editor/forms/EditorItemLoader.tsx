import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, type ReactNode} from 'react';
import {PendingScreen} from '../../../components/layout/PendingScreen';
import {useAppLanguage, useServices} from '../../../context/services';
import type {EditorItemParams} from '../../../navigation/types';
import {getErrorCode} from '../../../services/api/RequestError';
import {selectDrafts} from '../../../store/selectors';
import type {EditorKind, EditorValues} from './editorKind';

export type LoadedItem<Values> = {
  id: string;
  savedValues: Values;
  reloadItem: () => void;
};

type Props<Values extends EditorValues, Input> = {
  title: string;
  kind: EditorKind<Values, Input>;
  params: EditorItemParams;
  children: (item: LoadedItem<Values>) => ReactNode;
};

/** Loads the current version of an item, then renders its form. */
export function EditorItemLoader<Values extends EditorValues, Input>({
  title,
  kind,
  params: {id, isNew, template},
  children,
}: Props<Values, Input>) {
  const navigation =
    useNavigation<NavigationProp<Record<string, EditorItemParams>>>();
  const {api, platform, store} = useServices();
  const language = useAppLanguage();
  const emptyValues = kind.createValues({
    language,
    timeZone: platform.device.timeZone,
  });

  async function loadSavedValues(): Promise<Values> {
    try {
      return await kind.loadValues(api, id);
    } catch (loadError) {
      const draft = selectDrafts(store.getState())[kind.draftPrefix + id];
      if (!draft) {
        throw loadError;
      }
      // A draft opens without a connection. Its status still decides whether
      // saving it as a draft must be confirmed as unpublishing.
      return {...emptyValues, status: (draft.values as Values).status};
    }
  }

  // A mutation, because nothing may refetch the item under an open form.
  const {
    data,
    error,
    mutate: loadItem,
  } = useMutation({mutationFn: loadSavedValues});

  useEffect(() => {
    if (!isNew) {
      loadItem();
    }
  }, [isNew, loadItem]);

  const savedValues = isNew ? {...emptyValues, ...template} : data;
  if (savedValues) {
    return children({
      id,
      savedValues,
      reloadItem: () =>
        isNew ? navigation.setParams({isNew: false}) : loadItem(),
    });
  }
  const failureStatus = getErrorCode(error) === 'notFound' ? 'ready' : 'failed';
  return (
    <PendingScreen
      title={title}
      source={{
        status: error ? failureStatus : 'loading',
        refresh: async () => loadItem(),
      }}
    />
  );
}
