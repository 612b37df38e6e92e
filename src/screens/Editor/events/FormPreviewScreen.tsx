import {createAnswersSchema} from '@halqa/contract';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Button} from '../../../components/basics';
import {AnswerField} from '../../../components/events/AnswerField';
import {ScrollBody} from '../../../components/layout/ScrollBody';
import {StackScreen} from '../../../components/layout/StackScreen';
import {useOverlays} from '../../../context/overlays';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {ScreenProps} from '../../../navigation/types';

export function FormPreviewScreen({route}: ScreenProps<'FormPreview'>) {
  const {t} = useTranslation();
  const {showToast} = useOverlays();
  const {fields, language} = route.params;
  const {form, submitForm} = useValidatedForm(
    createAnswersSchema(fields),
    {},
    'onTouched',
  );
  return (
    <StackScreen
      title={t('editor.preview')}
      footer={
        <Button
          label={t('events.submit')}
          onPress={() =>
            submitForm(async () => showToast(t('eventEditor.previewValid')))
          }
        />
      }>
      <ScrollBody padding={20}>
        {fields.length === 0 && (
          <AppText variant="reading">{t('events.noQuestions')}</AppText>
        )}
        <FormProvider {...form}>
          {fields.map(field => (
            <AnswerField key={field.id} field={field} language={language} />
          ))}
        </FormProvider>
      </ScrollBody>
    </StackScreen>
  );
}
