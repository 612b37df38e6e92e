import type {PropsWithChildren, ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Button, IconButton, Notice} from '../../../components/basics';
import {
  EllipsisIcon,
  EyeIcon,
  RotateCcwIcon,
  TrashIcon,
  TriangleAlertIcon,
} from '../../../components/icons';
import {ScrollBody} from '../../../components/layout/ScrollBody';
import {ButtonRow, StackScreen} from '../../../components/layout/StackScreen';
import {ConnectionBanner} from '../../../components/lists/ConnectionBanner';
import type {Menu} from '../../../components/overlays/MenuSheet';
import {useOverlays} from '../../../context/overlays';
import type {EditorValues} from './editorKind';
import type {EditorForm} from './useEditorForm';

type Props<Values extends EditorValues, Input> = PropsWithChildren<{
  title: string;
  editor: EditorForm<Values, Input>;
  /** What deleting loses. Without it, the item cannot be deleted. */
  deleteMessage?: string;
  menuOptions?: Menu<() => void>['options'];
  onPreview?: () => void;
  /** Replaces the Save button. */
  footer?: ReactNode;
}>;

export function EditorFormScreen<Values extends EditorValues, Input>({
  title,
  editor,
  deleteMessage,
  menuOptions = [],
  onPreview,
  footer,
  children,
}: Props<Values, Input>) {
  const {t} = useTranslation();
  const {chooseOption} = useOverlays();
  const options: typeof menuOptions = [
    ...menuOptions,
    editor.hasDraft && {
      value: editor.discard.run,
      icon: RotateCcwIcon,
      label: t('editor.discardChanges'),
    },
    !editor.isNew &&
      deleteMessage !== undefined && {
        value: () => editor.deletion.run(deleteMessage),
        icon: TrashIcon,
        color: 'danger',
        label: t('common.delete'),
      },
  ];

  async function openMenu() {
    const action = await chooseOption({title, options});
    action?.();
  }

  const conflictFooter = editor.conflict && (
    <>
      <Notice
        color="warn"
        icon={TriangleAlertIcon}
        text={t(`editor.conflicts.${editor.conflict}`)}
      />
      <ButtonRow>
        <Button
          isOutlined
          label={t('editor.dropMine')}
          onPress={editor.discard.run}
        />
        <Button
          label={t('editor.saveMine')}
          isBusy={editor.overwrite.isRunning}
          onPress={editor.overwrite.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <StackScreen
      isModal
      title={title}
      actions={
        <>
          {onPreview && (
            <IconButton
              icon={EyeIcon}
              label={t('editor.preview')}
              onPress={onPreview}
            />
          )}
          <IconButton
            icon={EllipsisIcon}
            label={t('common.moreOptions')}
            isDisabled={!options.some(Boolean)}
            onPress={openMenu}
          />
        </>
      }
      footer={
        conflictFooter ??
        footer ?? (
          <Button
            label={t('common.save')}
            isBusy={editor.save.isRunning}
            onPress={editor.save.run}
          />
        )
      }>
      <ScrollBody gap={20}>
        <ConnectionBanner />
        <FormProvider {...editor.form}>{children}</FormProvider>
        {editor.hasDraft && (
          <AppText variant="meta" color="inkSoft" isCentered>
            {t('editor.keptOnPhone')}
          </AppText>
        )}
      </ScrollBody>
    </StackScreen>
  );
}
