import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ListSource} from '../../hooks/useList';
import {EyeOffIcon} from '../icons';
import {ListPlaceholder} from '../lists/ListPlaceholder';
import {ScrollBody} from './ScrollBody';
import {StackScreen} from './StackScreen';

type Props = {title: string; source: ListSource};

/** Stands in for a screen whose item is loading, failed to load, or is gone. */
export function PendingScreen({title, source}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={title}>
      <ScrollBody>
        <ListPlaceholder
          source={source}
          empty={{
            icon: EyeOffIcon,
            title: t('common.goneTitle'),
            message: t('common.goneMessage'),
            action: {label: t('common.goBack'), onPress: navigation.goBack},
          }}
        />
      </ScrollBody>
    </StackScreen>
  );
}
