import type {NetworkEvent} from '@halqa/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Row} from '../../components/basics';
import {
  getApplicationBadge,
  type ShownApplicationStatus,
} from '../../components/events/applicationBadge';
import {CircleCheckIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {ButtonRow, StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/lists/EmptyState';
import {useAcceptsTouches} from '../../hooks/useAcceptsTouches';
import {DeadlineLine} from './DeadlineLine';

type Props = {event: NetworkEvent; status: ShownApplicationStatus};

export function ApplicationOutcome({event, status}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const acceptsTouches = useAcceptsTouches();
  const badge = getApplicationBadge(t, status);
  const outcome =
    status === 'sending' || status === 'queued' || status === 'submitted'
      ? status
      : 'decided';
  return (
    <StackScreen
      title={t('events.formTitle')}
      footer={
        <View style={!acceptsTouches && styles.touchBlocker}>
          <ButtonRow>
            <Button
              isOutlined
              label={t('events.myApplications')}
              onPress={() =>
                navigation.dispatch(StackActions.replace('MyApplications'))
              }
            />
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </ButtonRow>
        </View>
      }>
      <ScrollBody>
        <EmptyState
          {...(status === 'submitted'
            ? {icon: CircleCheckIcon, color: 'ok'}
            : badge)}
          title={t(`events.outcomes.${outcome}.title`)}
          message={t(`events.outcomes.${outcome}.message`)}>
          <Row>
            <Badge {...badge} />
          </Row>
          {status === 'queued' && <DeadlineLine event={event} />}
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({touchBlocker: {pointerEvents: 'box-only'}});
