import type {ApplicationDecision, EditorApplication} from '@halqa/contract';
import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  Icon,
  Row,
  Touchable,
} from '../../../components/basics';
import {AnswerList} from '../../../components/events/AnswerList';
import {getApplicationBadge} from '../../../components/events/applicationBadge';
import {
  CheckIcon,
  ChevronDownIcon,
  ChevronRightIcon,
  SquareCheckIcon,
  SquareIcon,
  XIcon,
} from '../../../components/icons';
import {ButtonRow} from '../../../components/layout/StackScreen';
import {useFormats} from '../../../hooks/useFormats';

type DecisionProps = {
  currentStatus?: EditorApplication['status'];
  onDecide: (status: ApplicationDecision) => void;
};

type Props = Pick<DecisionProps, 'onDecide'> & {
  application: EditorApplication;
  isDecidable: boolean;
  isSelected: boolean;
  onToggle: () => void;
};

export function DecisionButtons({currentStatus, onDecide}: DecisionProps) {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      {currentStatus !== 'declined' && (
        <Button
          isOutlined
          icon={XIcon}
          color="danger"
          label={t('applications.decline')}
          onPress={() => onDecide('declined')}
        />
      )}
      {currentStatus !== 'accepted' && (
        <Button
          icon={CheckIcon}
          color="ok"
          label={t('applications.accept')}
          onPress={() => onDecide('accepted')}
        />
      )}
    </ButtonRow>
  );
}

export function ApplicantCard({
  application,
  isDecidable,
  isSelected,
  onToggle,
  onDecide,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormats();
  const {id, displayName, email, status, createdAt} = application;
  const [isExpanded, setExpanded] = useRecyclingState(false, [id]);
  return (
    <Card padding={0} gap={0}>
      <Row gap={0}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('applications.select', {displayName})}
          disabled={!isDecidable}
          onPress={onToggle}
          style={styles.checkbox}>
          {isSelected ? (
            <Icon icon={SquareCheckIcon} color="accent" size={22} />
          ) : (
            <Icon
              icon={SquareIcon}
              color={isDecidable ? 'inkSoft' : 'line'}
              size={22}
            />
          )}
        </Touchable>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.summary}>
          <Column isFlexible>
            <Row isWrapping gap={4} style={styles.nameRow}>
              <AppText variant="action" style={styles.name} numberOfLines={3}>
                {displayName}
              </AppText>
              <Badge {...getApplicationBadge(t, status)} />
            </Row>
            <AppText variant="meta" color="inkSoft">
              {email}
            </AppText>
          </Column>
          <Icon
            icon={isExpanded ? ChevronDownIcon : ChevronRightIcon}
            size={18}
          />
        </Touchable>
      </Row>
      {isExpanded && (
        <Column gap={12} style={styles.details}>
          <AnswerList
            fields={application.fields}
            answers={application.answers}
          />
          <AppText variant="meta" color="inkSoft">
            {t('applications.appliedAt', {
              time: formatDate(createdAt, 'dateAndTime'),
            })}
          </AppText>
          {isDecidable && (
            <DecisionButtons currentStatus={status} onDecide={onDecide} />
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: {padding: 14},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingEnd: 12,
  },
  nameRow: {justifyContent: 'space-between'},
  name: {flexShrink: 1},
  details: {padding: 12, paddingTop: 0},
});
