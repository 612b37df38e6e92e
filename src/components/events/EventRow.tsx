import type {Language} from '@halqa/contract';
import type {Moment} from 'moment';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useFormats} from '../../hooks/useFormats';
import {radius} from '../../theme/metrics';
import {
  AppText,
  Badge,
  Card,
  Column,
  Icon,
  Row,
  type BadgeProps,
  type IconSource,
} from '../basics';
import {MapPinIcon} from '../icons';

type Detail = {icon: IconSource; text: string};

type Props = {
  title: string;
  location: string;
  language: Language;
  start: Moment;
  isOver: boolean;
  detail: Detail;
  badge: BadgeProps;
  onPress: () => void;
};

function DetailLine({
  icon,
  text,
  numberOfLines,
}: Detail & {numberOfLines?: number}) {
  return (
    <Row gap={4} style={styles.shrinking}>
      <Icon icon={icon} size={14} />
      <AppText
        variant="meta"
        color="inkSoft"
        numberOfLines={numberOfLines}
        style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

export function EventRow({
  title,
  location,
  language,
  start,
  isOver,
  detail,
  badge,
  onPress,
}: Props) {
  const {getTint} = useAppTheme();
  const {formatDate} = useFormats();
  const color = isOver ? 'inkSoft' : 'accent';
  return (
    <Card gap={12} onPress={onPress} style={styles.card}>
      <Column style={[styles.date, {backgroundColor: getTint(color)}]}>
        <AppText variant="caption" color={color} isCentered>
          {formatDate(start, 'month').toUpperCase()}
        </AppText>
        <AppText variant="title" language="en" color={color} isCentered>
          {String(start.date())}
        </AppText>
      </Column>
      <Column isFlexible gap={4}>
        <AppText variant="action" language={language} numberOfLines={3}>
          {title}
        </AppText>
        <DetailLine
          icon={MapPinIcon}
          text={location.split('\n')[0] ?? ''}
          numberOfLines={2}
        />
        <Row isWrapping gap={4}>
          <DetailLine {...detail} />
          <Column style={styles.badge}>
            <Badge {...badge} />
          </Column>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start'},
  date: {minWidth: 56, padding: 6, borderRadius: radius.control},
  badge: {marginStart: 'auto', maxWidth: '100%'},
  shrinking: {flexShrink: 1},
});
