import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics';
import {ButtonRow} from '../../../components/layout/StackScreen';
import {useOverlays} from '../../../context/overlays';

type Props = {
  isPublished: boolean;
  publishLabel?: string;
  save: {
    isRunning: boolean;
    run(values: {status: 'draft' | 'published'}): void;
  };
};

export function PublishButtons({isPublished, publishLabel, save}: Props) {
  const {t} = useTranslation();
  const {askToConfirm} = useOverlays();

  async function saveAsDraft() {
    if (
      !isPublished ||
      (await askToConfirm({
        title: t('editor.unpublishTitle'),
        message: t('editor.unpublishMessage'),
        confirmLabel: t('editor.unpublish'),
        cancelLabel: t('editor.keepPublished'),
      }))
    ) {
      save.run({status: 'draft'});
    }
  }

  return (
    <ButtonRow>
      <Button
        isOutlined
        label={t(isPublished ? 'editor.unpublish' : 'editor.saveDraft')}
        isDisabled={save.isRunning}
        onPress={saveAsDraft}
      />
      <Button
        label={
          publishLabel ?? t(isPublished ? 'common.save' : 'editor.publish')
        }
        isBusy={save.isRunning}
        onPress={() => save.run({status: 'published'})}
      />
    </ButtonRow>
  );
}
