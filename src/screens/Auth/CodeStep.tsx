import {codeSchema, displayNameSchema} from '@halqa/contract';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {Button, Row, TextButton} from '../../components/basics';
import {TextField} from '../../components/forms/TextField';
import {useOverlays} from '../../context/overlays';
import {useAppLanguage, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useBackHandler} from '../../hooks/useBackHandler';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {getErrorCode} from '../../services/api/RequestError';
import {AuthLayout} from './AuthLayout';

export type AccountDetails = {
  email: string;
  displayName?: string;
  password?: string;
};

type Props = {
  details: AccountDetails;
  onBack: () => void;
  onVerified: () => void;
};

const codeOnlySchema = z.object({code: codeSchema});
const codeAndNameSchema = codeOnlySchema.extend({
  displayName: displayNameSchema,
});

export function CodeStep({details, onBack, onVerified}: Props) {
  const {t} = useTranslation();
  const {api, account} = useServices();
  const {showToast} = useOverlays();
  const locale = useAppLanguage();
  const [needsName, setNeedsName] = useState(false);
  const {form, submitForm} = useValidatedForm(
    needsName ? codeAndNameSchema : codeOnlySchema,
    {code: '', displayName: ''},
  );
  useBackHandler(onBack);

  const verify = useAction(() =>
    submitForm(async values => {
      try {
        await account.verifyCode({...details, ...values, locale});
        onVerified();
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'displayNameRequired') {
          setNeedsName(true);
        } else if (code === 'wrongCode') {
          form.setError('code', {message: t('errors.wrongCode')});
        } else {
          throw error;
        }
      }
    }),
  );
  const resend = useAction(async () => {
    await api.request('requestCode', {body: {email: details.email, locale}});
    showToast(t('auth.codeResent'));
  });

  return (
    <AuthLayout
      isCompact
      title={t(needsName ? 'auth.nameTitle' : 'auth.codeTitle')}
      message={
        needsName
          ? t('auth.nameMessage')
          : t('auth.codeMessage', {email: details.email})
      }>
      <FormProvider {...form}>
        <TextField
          name="code"
          label={t('auth.code')}
          language="en"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => verify.run()}
        />
        {needsName && (
          <TextField
            name="displayName"
            label={t('auth.displayName')}
            hint={t('auth.displayNameHint')}
            autoFocus
            onSubmitEditing={() => verify.run()}
          />
        )}
      </FormProvider>
      <Button
        label={t('common.continue')}
        isBusy={verify.isRunning}
        onPress={verify.run}
      />
      <Row isWrapping style={styles.links}>
        <TextButton label={t('common.back')} onPress={onBack} />
        <TextButton label={t('auth.resendCode')} onPress={resend.run} />
      </Row>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({links: {justifyContent: 'space-between'}});
