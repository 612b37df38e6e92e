import {newPasswordSchema} from '@halqa/contract';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppText, Button} from '../../components/basics';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {useOverlays} from '../../context/overlays';
import {useAppLanguage, useMember, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useGoBackIfFocused} from '../../hooks/useGoBackIfFocused';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {CodeStep} from './CodeStep';
import {PasswordField} from './PasswordField';

const schema = z.object({password: newPasswordSchema});

export function SetPasswordScreen() {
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
    <StackScreen
      title={t(
        member?.hasPassword ? 'account.changePassword' : 'account.setPassword',
      )}
      footer={
        <Button
          label={t('auth.emailCode')}
          isBusy={submit.isRunning}
          onPress={submit.run}
        />
      }>
      <ScrollBody>
        <AppText color="inkSoft">{t('auth.resetMessage')}</AppText>
        <FormProvider {...form}>
          <PasswordField
            isNew
            label={t('auth.passwordLabels.reset')}
            onSubmit={submit.run}
          />
        </FormProvider>
      </ScrollBody>
    </StackScreen>
  );
}
