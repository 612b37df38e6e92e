import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {ColorName} from '../../theme/palette';
import {ChevronRightIcon} from '../icons';
import {AppText} from './AppText';
import {Column, Row} from './Flex';
import {Icon, type IconSource} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  description?: string;
  icon?: IconSource;
  color?: ColorName;
  value?: string;
  /** Badges or a control, shown after the label. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
};

// Below this width, what follows the label moves to its own line.
const MIN_LABEL_WIDTH = 104;

export function ListRow({
  label,
  description,
  icon,
  color,
  value,
  children,
  onPress,
  hasChevron = Boolean(onPress),
}: Props) {
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;
  const content = (
    <Row gap={12} style={styles.row}>
      {icon && <Icon icon={icon} color={color} />}
      <Row isFlexible isWrapping gap={4}>
        <Column style={[styles.labels, {flexBasis}]}>
          <AppText variant="action" weight="regular" color={color}>
            {label}
          </AppText>
          {description ? (
            <AppText variant="meta" color="inkSoft">
              {description}
            </AppText>
          ) : null}
        </Column>
        {value ? (
          <AppText color="inkSoft" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {children}
      </Row>
      {hasChevron && <Icon icon={ChevronRightIcon} size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {minHeight: 52, paddingHorizontal: 16, paddingVertical: 8},
  labels: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
});
