import {
  createAnswersSchema,
  isOpenForApplications,
  type NetworkEvent,
} from '@halqa/contract';
import {useEffect} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, Notice} from '../../components/basics';
import {AnswerField} from '../../components/events/AnswerField';
import {EyeIcon, HourglassIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useDraftForm} from '../../hooks/useValidatedForm';
import {draftPrefixes} from '../../store/drafts';
import {createId} from '../../utils/createId';
import {fitAnswers} from './fitAnswers';
import {RefusalNotice} from './RefusalNotice';
import {useVenueTimes} from './venueTime';

type Props = {event: NetworkEvent};

export function ApplicationForm({event}: Props) {
  const {t} = useTranslation();
  const {sendQueue} = useServices();
  const {day} = useVenueTimes(event);
  const draftKey = draftPrefixes.application + event.id;
  const {form, submitForm, initialDraft} = useDraftForm(
    draftKey,
    createAnswersSchema(event.fields),
    fitAnswers(event.fields, {}),
    {
      mode: 'onTouched',
      adaptDraft: answers => fitAnswers(event.fields, answers),
    },
  );
  const refusal = initialDraft?.refusal;
  const isOpen = isOpenForApplications(event, new Date());

  useEffect(() => {
    if (refusal) {
      form.trigger();
    }
  }, [form, refusal]);

  const submit = useAction(() =>
    submitForm(answers =>
      sendQueue.addItem({
        subjectId: event.id,
        request: {
          name: 'createApplication',
          input: {
            params: {id: event.id},
            body: {id: createId(), formId: event.formId, answers},
          },
        },
        draft: {
          key: draftKey,
          values: fitAnswers(event.fields, form.getValues()),
        },
        sourceDraftKey: draftKey,
      }),
    ),
  );

  return (
    <StackScreen
      title={t('events.formTitle')}
      footer={
        <Button
          label={t('events.submit')}
          isDisabled={!isOpen}
          isBusy={submit.isRunning}
          onPress={submit.run}
        />
      }>
      <ScrollBody padding={20}>
        <Column>
          <AppText
            role="heading"
            variant="heading"
            language={event.language}
            numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="meta" color="inkSoft">
            {day}
          </AppText>
        </Column>
        {refusal && <RefusalNotice code={refusal.code} />}
        {!refusal && !isOpen && (
          <Notice
            color="warn"
            icon={HourglassIcon}
            text={t('events.formClosed')}
          />
        )}
        {event.fields.length === 0 && (
          <AppText variant="reading">{t('events.noQuestions')}</AppText>
        )}
        <FormProvider {...form}>
          {event.fields.map(field => (
            <AnswerField
              key={field.id}
              field={field}
              language={event.language}
            />
          ))}
        </FormProvider>
        <Notice icon={EyeIcon} text={t('events.editorsSee')} />
      </ScrollBody>
    </StackScreen>
  );
}
