import {useNavigation} from '@react-navigation/native';
import {Fragment, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useMember} from '../../context/services';
import {LockIcon} from '../icons';
import {EmptyState} from '../lists/EmptyState';
import {ScrollBody} from './ScrollBody';
import {StackScreen} from './StackScreen';

type Props = PropsWithChildren<{role: 'member' | 'editor'}>;

/** Unmounts a personal screen when its session ends, so the next account sees none of it. */
export function AccessGate({role, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  if (member && (role === 'member' || member.role === role)) {
    return <Fragment key={member.id}>{children}</Fragment>;
  }
  return (
    <StackScreen title={t('common.appName')}>
      <ScrollBody>
        <EmptyState
          icon={LockIcon}
          title={t(member ? 'errors.forbidden' : 'auth.signInToContinue')}
          action={
            member
              ? {label: t('common.goBack'), onPress: navigation.goBack}
              : {
                  label: t('auth.signIn'),
                  onPress: () =>
                    navigation.navigate('SignIn', {reason: 'general'}),
                }
          }
        />
      </ScrollBody>
    </StackScreen>
  );
}
