import {newPasswordSchema} from '@halqa/contract';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/basics';
import {ScreenFrame} from '../../components/layout/StackScreen';
import {useOverlays} from '../../context/overlays';
import {useAppLanguage, useMember, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useGoBackIfFocused} from '../../hooks/useGoBackIfFocused';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {AuthLayout} from './AuthLayout';
import {CodeStep} from './CodeStep';
import {PasswordField} from './PasswordField';

const schema = z.object({password: newPasswordSchema});

function SetPasswordSteps() {
  const {t} = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const {api} = useServices();
  const {showToast} = useOverlays();
  const locale = useAppLanguage();
  const member = useMember();
  const email = member?.email ?? '';
  const [password, setPassword] = useState<string>();
  const {form, submitForm} = useValidatedForm(schema, {password: ''});
  const submit = useAction(() =>
    submitForm(async values => {
      await api.request('requestCode', {body: {email, locale}});
      setPassword(values.password);
    }),
  );

  function finishChange() {
    showToast(t('auth.passwordSet'));
    goBackIfFocused();
  }

  if (password) {
    return (
      <CodeStep
        details={{email, password}}
        onBack={() => setPassword(undefined)}
        onVerified={finishChange}
      />
    );
  }
  return (
    <AuthLayout
      isCompact
      title={t(
        member?.hasPassword ? 'account.changePassword' : 'account.setPassword',
      )}
      message={t('auth.resetMessage')}>
      <FormProvider {...form}>
        <PasswordField
          isNew
          label={t('auth.passwordLabels.reset')}
          onSubmit={submit.run}
        />
      </FormProvider>
      <Button
        label={t('auth.emailCode')}
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </AuthLayout>
  );
}

export function SetPasswordScreen() {
  return (
    <ScreenFrame>
      <SetPasswordSteps />
    </ScreenFrame>
  );
}
