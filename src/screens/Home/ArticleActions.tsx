import type {Article} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/basics';
import {BookmarkIcon, ShareIcon} from '../../components/icons';
import {usePlatform} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useSavedItem} from '../../hooks/useSavedItem';

type Props = {article: Article; background?: 'scrim'};

export function SaveButton({article, background}: Props) {
  const {isSaved, toggleSaved, label} = useSavedItem('article', article);
  return (
    <IconButton
      icon={BookmarkIcon}
      color={isSaved ? 'accent' : 'inkSoft'}
      background={background}
      isFilled={isSaved}
      label={label}
      onPress={toggleSaved}
    />
  );
}

export function ShareButton({article: {title, excerpt}, background}: Props) {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const share = useAction(() =>
    sharing.shareText({title, message: `${title}\n\n${excerpt}`}),
  );
  return (
    <IconButton
      icon={ShareIcon}
      color="inkSoft"
      background={background}
      label={t('common.share')}
      onPress={share.run}
    />
  );
}
