import {displayNameSchema} from '@halqa/contract';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button, ListRow, RowGroup} from '../../components/basics';
import {TextField} from '../../components/forms/TextField';
import {
  KeyRoundIcon,
  LogOutIcon,
  TrashIcon,
  UserIcon,
} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {useOverlays} from '../../context/overlays';
import {useMember, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useSignOut} from '../../hooks/useSignOut';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {ScreenProps} from '../../navigation/types';
import {isolateLeftToRight} from '../../utils/textDirection';

const schema = z.object({displayName: displayNameSchema});

export function AccountScreen({navigation}: ScreenProps<'Account'>) {
  const {t} = useTranslation();
  const {account} = useServices();
  const {showToast} = useOverlays();
  const member = useMember();
  const signOut = useSignOut('thisPhone');
  const signOutEverywhere = useSignOut('everywhere');
  const {form, submitForm} = useValidatedForm(schema, {
    displayName: member?.displayName ?? '',
  });
  const rename = useAction(() =>
    submitForm(async values => {
      await account.updateProfile(values);
      form.reset(values);
      showToast(t('common.saved'));
    }),
  );

  return (
    <StackScreen title={t('account.title')}>
      <ScrollBody>
        <FormProvider {...form}>
          <TextField
            name="displayName"
            label={t('auth.displayName')}
            hint={t('auth.displayNameHint')}
            onSubmitEditing={() => rename.run()}
          />
        </FormProvider>
        {form.formState.isDirty && (
          <Button
            label={t('common.save')}
            isBusy={rename.isRunning}
            onPress={rename.run}
          />
        )}
        <RowGroup>
          <ListRow
            icon={UserIcon}
            label={t('auth.email')}
            description={isolateLeftToRight(member?.email ?? '')}
          />
          <ListRow
            icon={KeyRoundIcon}
            label={t(
              member?.hasPassword
                ? 'account.changePassword'
                : 'account.setPassword',
            )}
            onPress={() => navigation.navigate('SetPassword')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={LogOutIcon}
            label={t('account.signOut')}
            hasChevron={false}
            onPress={signOut.run}
          />
          <ListRow
            icon={LogOutIcon}
            label={t('account.signOutEverywhere')}
            hasChevron={false}
            onPress={signOutEverywhere.run}
          />
          <ListRow
            icon={TrashIcon}
            color="danger"
            label={t('account.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
