import {
  countCharacters,
  limits,
  storyInputSchema,
  type StoryInput,
} from '@halqa/contract';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  IconButton,
  Notice,
  Row,
  TextButton,
} from '../../components/basics';
import {TopicField} from '../../components/forms/ChipField';
import {
  CircleAlertIcon,
  LifeBuoyIcon,
  ShieldCheckIcon,
  TrashIcon,
} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {PinGate} from '../../components/pin/PinGate';
import {findStoryDetails} from '../../components/stories/findStoryDetails';
import {useOverlays} from '../../context/overlays';
import {useMember, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {useDraftForm} from '../../hooks/useValidatedForm';
import {describeErrorCode} from '../../i18n/errorText';
import {formatNumber} from '../../i18n/formats';
import type {ScreenProps} from '../../navigation/types';
import {queueStory} from '../../services/queue/storyQueue';
import {draftPrefixes} from '../../store/drafts';
import {CheckedTextField} from './CheckedTextField';
import {NEW_DRAFT_ID} from './storyEntries';
import {useMyStories} from './useMyStories';

const PADDING = 12;

function StoryComposer({navigation, route}: ScreenProps<'StoryComposer'>) {
  const {t} = useTranslation();
  const services = useServices();
  const {askToConfirm} = useOverlays();
  const displayName = useMember()?.displayName;
  const {storyId, draftId = NEW_DRAFT_ID} = route.params;
  const draftKey = draftPrefixes.story + draftId;
  const confirmDiscard = useDiscardPrompt(draftKey);
  const sentInput = useMyStories().entries.find(
    entry => entry.id === storyId && entry.status !== 'draft',
  )?.input;
  const [initialValues] = useState({
    topic: sentInput?.topic ?? '',
    title: sentInput?.title ?? '',
    body: sentInput?.body ?? '',
  });
  const {form, submitForm, initialDraft} = useDraftForm(
    draftKey,
    storyInputSchema,
    initialValues,
  );
  const values = form.watch();
  const hasDraft = JSON.stringify(values) !== JSON.stringify(initialValues);
  // In a scrolling row, a topic chosen earlier could start out of view.
  const wrapsTopics = Boolean(form.formState.defaultValues?.topic);
  const length = countCharacters(values.body);

  async function confirmAndQueue(input: StoryInput) {
    // The warnings are under the text, where a long story or the keyboard hides them.
    const detailReminder =
      findStoryDetails(input, displayName).length > 0
        ? `${t('composer.detailsRemain')}\n\n`
        : '';
    const isConfirmed = await askToConfirm({
      title: t('composer.reminderTitle'),
      message: detailReminder + t('composer.reminderMessage'),
      confirmLabel: t('composer.sendNow'),
      cancelLabel: t('composer.keepEditing'),
      color: 'story',
    });
    if (!isConfirmed) {
      return;
    }
    await queueStory(services, {storyId, input, sourceDraftKey: draftKey});
    // Only My stories passes a draftId.
    if (route.params.draftId) {
      navigation.goBack();
    } else {
      navigation.replace('MyStories');
    }
  }
  const send = useAction(() => submitForm(confirmAndQueue));

  async function discardAndClose() {
    if (await confirmDiscard()) {
      navigation.goBack();
    }
  }

  return (
    <StackScreen
      isModal
      title={t(storyId ? 'composer.editTitle' : 'stories.share')}
      actions={
        <IconButton
          icon={LifeBuoyIcon}
          color="inkSoft"
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      }
      footer={
        <Button color="story" label={t('composer.send')} onPress={send.run} />
      }>
      <ScrollBody gap={12} padding={PADDING}>
        {initialDraft?.refusal && (
          <Notice
            color="danger"
            icon={CircleAlertIcon}
            lead={t('common.notSentLead')}
            text={describeErrorCode(t, initialDraft.refusal.code)}
          />
        )}
        <Notice
          color="story"
          icon={ShieldCheckIcon}
          lead={t('composer.promiseLead')}
          text={t('composer.promise')}
        />
        <FormProvider {...form}>
          <TopicField
            color="story"
            scrollInset={wrapsTopics ? undefined : PADDING}
          />
          <CheckedTextField
            name="title"
            label={t('composer.title')}
            placeholder={t('composer.title')}
            isLabelHidden
          />
          <CheckedTextField
            name="body"
            label={t('composer.body')}
            placeholder={t('composer.bodyPlaceholder', {
              min: limits.storyMinLength,
            })}
            isLabelHidden
            multiline
            minHeight={220}>
            <Row isWrapping style={styles.status}>
              <AppText variant="meta" color="inkSoft">
                {hasDraft ? t('common.draftSaved') : ''}
              </AppText>
              <AppText
                variant="meta"
                color={length > limits.storyMaxLength ? 'danger' : 'inkSoft'}>
                {t('common.position', {
                  index: formatNumber(length),
                  total: formatNumber(limits.storyMaxLength),
                })}
              </AppText>
            </Row>
          </CheckedTextField>
        </FormProvider>
        {hasDraft && (
          <TextButton
            icon={TrashIcon}
            color="danger"
            label={t('common.discardDraft')}
            onPress={discardAndClose}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

export function StoryComposerScreen(props: ScreenProps<'StoryComposer'>) {
  return (
    <PinGate>
      <StoryComposer {...props} />
    </PinGate>
  );
}

const styles = StyleSheet.create({status: {justifyContent: 'space-between'}});
