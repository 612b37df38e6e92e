import {useTranslation} from 'react-i18next';
import {useTopics} from '../../hooks/useTopics';
import type {ColorName} from '../../theme/palette';
import {ChipRow} from '../basics';
import {LIST_PADDING} from './ItemList';

type Props = {
  selected: string | undefined;
  onSelect: (topicId: string | undefined) => void;
  color?: ColorName;
};

export function TopicChips(props: Props) {
  const {t} = useTranslation();
  const {topics} = useTopics();
  const choices = [
    {value: undefined, label: t('common.all')},
    ...topics.map(topic => ({value: topic.id, label: topic.name})),
  ];
  return <ChipRow {...props} choices={choices} scrollInset={LIST_PADDING} />;
}
