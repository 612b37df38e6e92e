import {truncateText} from '@halqa/contract';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  ListRow,
  Row,
} from '../../../components/basics';
import {
  Field,
  useField,
  type FieldProps,
} from '../../../components/forms/Field';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ChevronDownIcon,
  ChevronRightIcon,
  CopyIcon,
  PlusIcon,
  TrashIcon,
} from '../../../components/icons';
import {useViewport} from '../../../components/layout/ScrollBody';
import {useOverlays} from '../../../context/overlays';
import {replaceAt, swapWithNext} from '../../../utils/arrays';

export type ItemEditorProps<Item> = {
  item: Item;
  onChange: (item: Item) => void;
  getError: (path: string) => string | undefined;
};

type Props<Item> = FieldProps & {
  addLabel: string;
  maxCount: number;
  createItem: () => Item;
  duplicateItem?: (item: Item) => Item;
  describeItem: (item: Item) => {title: string; description?: string};
  ItemEditor: (props: ItemEditorProps<Item>) => ReactNode;
};

const SUMMARY_LENGTH = 60;

/** An ordered list in a form. One item is open at a time, so long lists stay quick. */
export function ListBuilder<Item>({
  name,
  label,
  hint,
  addLabel,
  maxCount,
  createItem,
  duplicateItem,
  describeItem,
  ItemEditor,
}: Props<Item>) {
  const {t} = useTranslation();
  const {askToConfirm} = useOverlays();
  const {
    value: items,
    setValue,
    frame,
    getError,
    hasErrorAt,
  } = useField<Item[]>(name);
  const [openIndex, setOpenIndex] = useState<number>();
  const isFull = items.length >= maxCount;

  const {revealView} = useViewport();
  const openItemRef = useRef<View>(null);
  const revealOpenItem = useEffectEvent(() => revealView(openItemRef.current));
  useEffect(() => revealOpenItem(), [openIndex]);

  function setItems(newItems: Item[], newOpenIndex: number | undefined) {
    setValue(newItems);
    setOpenIndex(newOpenIndex);
  }

  async function confirmRemoval(index: number) {
    if (
      await askToConfirm({
        title: t('editor.removeItemTitle'),
        message: t('editor.removeItemMessage'),
        confirmLabel: t('common.remove'),
      })
    ) {
      setItems(replaceAt(items, index), undefined);
    }
  }

  function renderItem(item: Item, index: number) {
    const {title, description} = describeItem(item);
    const isOpen = index === openIndex;
    return (
      <Card padding={0} gap={0}>
        <ListRow
          label={`${index + 1}. ${truncateText(title, SUMMARY_LENGTH) || t('editor.untitled')}`}
          description={description}
          hasChevron={false}
          onPress={() => setOpenIndex(isOpen ? undefined : index)}>
          {hasErrorAt(String(index)) && (
            <Badge color="danger" label={t('editor.notReady')} />
          )}
          <Icon icon={isOpen ? ChevronDownIcon : ChevronRightIcon} size={18} />
        </ListRow>
        {isOpen && (
          <>
            <Divider />
            <Column gap={16} style={styles.editor}>
              <ItemEditor
                item={item}
                onChange={newItem => setValue(replaceAt(items, index, newItem))}
                getError={path => getError(`${index}.${path}`)}
              />
            </Column>
            <Divider />
            <Row style={styles.tools}>
              <IconButton
                icon={ArrowUpIcon}
                label={t('editor.moveUp')}
                isDisabled={index === 0}
                onPress={() =>
                  setItems(swapWithNext(items, index - 1), index - 1)
                }
              />
              <IconButton
                icon={ArrowDownIcon}
                label={t('editor.moveDown')}
                isDisabled={index === items.length - 1}
                onPress={() => setItems(swapWithNext(items, index), index + 1)}
              />
              {duplicateItem && (
                <IconButton
                  icon={CopyIcon}
                  label={t('editor.duplicate')}
                  isDisabled={isFull}
                  onPress={() =>
                    setItems(
                      replaceAt(items, index, item, duplicateItem(item)),
                      index + 1,
                    )
                  }
                />
              )}
              <IconButton
                icon={TrashIcon}
                color="danger"
                label={t('common.remove')}
                onPress={() => confirmRemoval(index)}
              />
            </Row>
          </>
        )}
      </Card>
    );
  }

  return (
    <Field
      {...frame}
      label={label}
      hint={isFull ? t('fieldErrors.tooMany', {limit: maxCount}) : hint}>
      {items.map((item, index) => (
        <View
          key={index}
          ref={index === openIndex ? openItemRef : undefined}
          collapsable={false}>
          {renderItem(item, index)}
        </View>
      ))}
      <Button
        isOutlined
        icon={PlusIcon}
        label={addLabel}
        isDisabled={isFull}
        onPress={() => setItems([...items, createItem()], items.length)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  editor: {padding: 16},
  tools: {justifyContent: 'space-around', paddingVertical: 4},
});
