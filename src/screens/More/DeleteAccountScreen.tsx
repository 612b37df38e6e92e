import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Notice} from '../../components/basics';
import {Field} from '../../components/forms/Field';
import {OptionRow} from '../../components/forms/OptionRow';
import {TriangleAlertIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {PinGate} from '../../components/pin/PinGate';
import {useOverlays} from '../../context/overlays';
import {useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useReturnToMore} from '../../hooks/useSignOut';

const STORY_CHOICES = ['keep', 'delete'] as const;
type StoryChoice = (typeof STORY_CHOICES)[number];

function DeleteAccount() {
  const {t} = useTranslation();
  const {account, syncCache} = useServices();
  const {askToConfirm, showToast} = useOverlays();
  const returnToMore = useReturnToMore();
  const [choice, setChoice] = useState<StoryChoice>();

  const deletion = useAction(async (stories: StoryChoice) => {
    const message = `${t('account.deleteMessage')}\n\n${t(`account.storyOutcomes.${stories}`)}`;
    if (
      await askToConfirm({
        title: t('account.deleteTitle'),
        message,
        confirmLabel: t('account.deleteForGood'),
      })
    ) {
      await account.deleteAccount(stories);
      syncCache();
      showToast(t('account.deleted'));
      returnToMore();
    }
  });

  return (
    <StackScreen
      title={t('account.delete')}
      footer={
        <Button
          color="danger"
          label={t('account.delete')}
          isDisabled={!choice}
          isBusy={deletion.isRunning}
          onPress={() => choice && deletion.run(choice)}
        />
      }>
      <ScrollBody>
        <Notice
          color="danger"
          icon={TriangleAlertIcon}
          text={t('account.deleteMessage')}
        />
        <AppText role="heading" variant="heading">
          {t('account.storiesQuestion')}
        </AppText>
        {STORY_CHOICES.map(value => (
          <Field key={value} hint={t(`account.storyOutcomes.${value}`)}>
            <OptionRow
              label={t(`account.storyChoices.${value}`)}
              isSelected={choice === value}
              onPress={() => setChoice(value)}
            />
          </Field>
        ))}
      </ScrollBody>
    </StackScreen>
  );
}

/** Without the PIN, someone could delete the stories and see which ones leave the feed. */
export function DeleteAccountScreen() {
  return (
    <PinGate>
      <DeleteAccount />
    </PinGate>
  );
}
