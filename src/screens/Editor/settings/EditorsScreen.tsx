import {routes, type Editor} from '@halqa/contract';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconButton,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../../components/basics';
import {TextField} from '../../../components/forms/TextField';
import {
  PlusIcon,
  TrashIcon,
  UserIcon,
  UsersIcon,
} from '../../../components/icons';
import {StackScreen} from '../../../components/layout/StackScreen';
import {ItemList} from '../../../components/lists/ItemList';
import {useOverlays} from '../../../context/overlays';
import {useMember, useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {useList} from '../../../hooks/useList';
import {useValidatedForm} from '../../../hooks/useValidatedForm';

export function EditorsScreen() {
  const {t} = useTranslation();
  const {api, account} = useServices();
  const {askToConfirm} = useOverlays();
  const ownId = useMember()?.id;
  const editors = useList('listEditors', {});
  const {form, submitForm} = useValidatedForm(routes.addEditor.body, {
    email: '',
  });

  const addition = useAction(() =>
    submitForm(async body => {
      if (
        await askToConfirm({
          title: t('settings.addEditor'),
          message: t('settings.addEditorMessage', body),
          confirmLabel: t('settings.addEditor'),
          color: 'accent',
        })
      ) {
        await api.request('addEditor', {body});
        form.resetField('email');
        await editors.refresh();
      }
    }),
  );

  const removal = useAction(async ({id, email}: Editor) => {
    if (
      await askToConfirm({
        title: t('settings.removeEditorTitle'),
        message: t('settings.removeEditorMessage', {email}),
        confirmLabel: t('common.remove'),
      })
    ) {
      await api.request('removeEditor', {params: {id}});
      await (id === ownId ? account.refreshProfile() : editors.refresh());
    }
  });

  return (
    <StackScreen title={t('settings.editors')}>
      <ItemList
        source={editors}
        items={editors.items}
        renderItem={editor => (
          <RowGroup>
            <ListRow
              icon={UserIcon}
              label={editor.email}
              description={editor.id === ownId ? t('settings.you') : undefined}>
              <IconButton
                icon={TrashIcon}
                color="danger"
                label={`${t('common.remove')}: ${editor.email}`}
                onPress={() => removal.run(editor)}
              />
            </ListRow>
          </RowGroup>
        )}
        header={
          <FormProvider {...form}>
            <TextField
              name="email"
              label={t('settings.newEditorEmail')}
              hint={t('settings.newEditorHint')}
              language="en"
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              onSubmitEditing={() => addition.run()}
            />
            <Button
              icon={PlusIcon}
              label={t('settings.addEditor')}
              isBusy={addition.isRunning}
              onPress={addition.run}
            />
            <SectionTitle title={t('settings.currentEditors')} />
          </FormProvider>
        }
        empty={{icon: UsersIcon, title: t('editor.emptyList')}}
      />
    </StackScreen>
  );
}
