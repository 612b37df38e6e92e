import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, type IconSource} from '../../../components/basics';
import {PlusIcon} from '../../../components/icons';
import {StackScreen} from '../../../components/layout/StackScreen';
import {ItemList} from '../../../components/lists/ItemList';
import type {ListSource} from '../../../hooks/useList';
import {createId} from '../../../utils/createId';
import {UnsavedDrafts, type UnsavedDraftsProps} from './UnsavedDrafts';

type Props<Item> = UnsavedDraftsProps & {
  title: string;
  icon: IconSource;
  newLabel: string;
  emptyMessage?: string;
  list: ListSource & {items: Item[]};
  renderItem: (item: Item) => ReactNode;
  filters?: ReactNode;
  isFiltered?: boolean;
};

/** A list of one kind of item, with this phone's unsaved drafts above it. */
export function EditorListScreen<Item extends {id: string}>({
  title,
  icon,
  newLabel,
  emptyMessage,
  editorScreen,
  draftPrefix,
  list,
  renderItem,
  filters,
  isFiltered,
}: Props<Item>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const newAction = {
    label: newLabel,
    onPress: () =>
      navigation.navigate(editorScreen, {id: createId(), isNew: true}),
  };

  return (
    <StackScreen
      title={title}
      actions={<IconButton {...newAction} icon={PlusIcon} color="accent" />}>
      <ItemList
        source={list}
        items={list.items}
        renderItem={renderItem}
        header={
          <>
            {filters}
            <UnsavedDrafts
              editorScreen={editorScreen}
              draftPrefix={draftPrefix}
            />
          </>
        }
        empty={
          isFiltered
            ? {
                icon,
                title: t('search.noResults'),
                message: t('editor.noMatchesMessage'),
              }
            : {
                icon,
                title: t('editor.emptyList'),
                message: emptyMessage,
                action: newAction,
              }
        }
      />
    </StackScreen>
  );
}
