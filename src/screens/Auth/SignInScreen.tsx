import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  passwordSignInSchema,
} from '@halqa/contract';
import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {AppText, Button, Row, TextButton} from '../../components/basics';
import {TextField} from '../../components/forms/TextField';
import {ScreenFrame} from '../../components/layout/StackScreen';
import {useAppLanguage, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useRestartDraft} from '../../hooks/useRestartDraft';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {ScreenProps} from '../../navigation/types';
import {getErrorCode} from '../../services/api/RequestError';
import {AuthLayout} from './AuthLayout';
import {CodeStep, type AccountDetails} from './CodeStep';
import {LanguageSwitch} from './LanguageSwitch';
import {PasswordField} from './PasswordField';

type Mode = 'code' | 'password' | 'register' | 'reset';
type Progress = {mode: Mode; email: string; displayName: string};

const SCHEMAS: Record<Mode, z.ZodType<AccountDetails>> = {
  code: z.object({email: emailSchema}),
  password: passwordSignInSchema,
  register: z.object({
    email: emailSchema,
    displayName: displayNameSchema,
    password: z.preprocess(
      password => password || undefined,
      newPasswordSchema.optional(),
    ),
  }),
  reset: z.object({email: emailSchema, password: newPasswordSchema}),
};

function SignInSteps({navigation, route}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {api, account} = useServices();
  const locale = useAppLanguage();
  const {reason, destination} = route.params;
  const {restoredValues, storeValues} = useRestartDraft<Progress>('sign-in');
  const [mode, setMode] = useState(restoredValues?.mode ?? 'code');
  const [mailedDetails, setMailedDetails] = useState<AccountDetails>();
  const {form, submitForm} = useValidatedForm(SCHEMAS[mode], {
    email: restoredValues?.email ?? '',
    displayName: restoredValues?.displayName ?? '',
    password: '',
  });

  function switchMode(newMode: Mode) {
    form.clearErrors();
    form.resetField('password');
    setMode(newMode);
  }

  function storeProgress() {
    const {email, displayName} = form.getValues();
    storeValues({mode, email, displayName});
  }

  function finishSignIn() {
    // Closed during a slow request, this screen would replace or pop another one.
    if (!navigation.isFocused()) {
      return;
    }
    if (destination) {
      navigation.dispatch(
        StackActions.replace(destination.name, destination.params),
      );
    } else {
      navigation.goBack();
    }
  }

  async function signInWithPassword({email, password = ''}: AccountDetails) {
    try {
      await account.signInWithPassword({email, password});
      finishSignIn();
    } catch (error) {
      if (getErrorCode(error) !== 'wrongPassword') {
        throw error;
      }
      form.setError('password', {message: t('errors.wrongPassword')});
    }
  }

  async function requestCode(details: AccountDetails) {
    await api.request('requestCode', {body: {email: details.email, locale}});
    setMailedDetails(details);
  }

  const submit = useAction(() =>
    submitForm(mode === 'password' ? signInWithPassword : requestCode),
  );
  // A phone with little memory may end the app while its owner reads the mail.
  const enterExistingCode = () =>
    submitForm(async details => setMailedDetails(details));

  if (mailedDetails) {
    return (
      <CodeStep
        details={mailedDetails}
        onBack={() => setMailedDetails(undefined)}
        onVerified={finishSignIn}
      />
    );
  }
  const isWelcome = mode === 'code' || mode === 'password';
  return (
    <AuthLayout
      headerAction={<LanguageSwitch onBeforeRestart={storeProgress} />}
      isCompact={mode !== 'code'}
      title={t(isWelcome ? 'auth.welcome' : `auth.${mode}Title`)}
      message={t(isWelcome ? `auth.reasons.${reason}` : `auth.${mode}Message`)}>
      <FormProvider {...form}>
        <TextField
          name="email"
          label={t('auth.email')}
          language="en"
          placeholder="you@example.org"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => submit.run()}
        />
        {mode === 'register' && (
          <TextField
            name="displayName"
            label={t('auth.displayName')}
            hint={t('auth.displayNameHint')}
          />
        )}
        {mode !== 'code' && (
          <PasswordField
            label={t(`auth.passwordLabels.${mode}`)}
            isNew={mode !== 'password'}
            onSubmit={submit.run}
          />
        )}
      </FormProvider>
      <Button
        label={t(mode === 'password' ? 'auth.signIn' : 'auth.emailCode')}
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
      {mode === 'code' && (
        <Button
          isOutlined
          label={t('auth.usePassword')}
          onPress={() => switchMode('password')}
        />
      )}
      {mode === 'password' && (
        <Row isWrapping style={styles.passwordLinks}>
          <TextButton
            label={t('auth.useCode')}
            onPress={() => switchMode('code')}
          />
          <TextButton
            label={t('auth.forgotPassword')}
            onPress={() => switchMode('reset')}
          />
        </Row>
      )}
      <Row isWrapping gap={4} style={styles.accountLink}>
        <AppText color="inkSoft">
          {t(isWelcome ? 'auth.newHere' : 'auth.haveAccount')}
        </AppText>
        <TextButton
          label={t(isWelcome ? 'auth.registerTitle' : 'auth.signIn')}
          onPress={() => switchMode(isWelcome ? 'register' : 'code')}
        />
      </Row>
      {mode === 'code' && (
        <TextButton
          color="inkSoft"
          label={t('auth.haveCode')}
          style={styles.codeLink}
          onPress={enterExistingCode}
        />
      )}
    </AuthLayout>
  );
}

export function SignInScreen(props: ScreenProps<'SignIn'>) {
  return (
    <ScreenFrame>
      <SignInSteps {...props} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  passwordLinks: {justifyContent: 'space-between'},
  accountLink: {justifyContent: 'center'},
  codeLink: {alignSelf: 'center', marginTop: -16},
});
