import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius, TOUCH_TARGET} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {AppText, TextSpan} from './AppText';
import {TextButton, type Action} from './Button';
import {Column, Row} from './Flex';
import {Icon, type IconSource} from './Icon';

type Props = PropsWithChildren<{
  /** Without a colour, the notice is a plain block for use inside a card. */
  color?: ColorName;
  icon?: IconSource;
  /** Bold words that start the sentence. */
  lead?: string;
  text?: string;
  action?: Action;
  actionColor?: ColorName;
}>;

// Below this width, the action moves to its own line.
const MIN_TEXT_WIDTH = 160;

export function Notice({
  color,
  icon,
  lead,
  text,
  action,
  actionColor = color,
  children,
}: Props) {
  const {colors, getTint} = useAppTheme();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row
      gap={12}
      aria-live="polite"
      style={[
        styles.notice,
        {backgroundColor: color ? getTint(color) : colors.raised},
      ]}>
      {icon && <Icon icon={icon} color={color} />}
      <Row isFlexible isWrapping gap={0} style={styles.content}>
        <Column style={[styles.text, {flexBasis}]}>
          <AppText scale={0.93}>
            {lead ? (
              <TextSpan weight="bold">{text ? `${lead} ` : lead}</TextSpan>
            ) : null}
            {text}
          </AppText>
          {children}
        </Column>
        {action && <TextButton {...action} color={actionColor} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: radius.control,
  },
  content: {columnGap: 12},
  text: {flexGrow: 1, flexShrink: 1, paddingVertical: 10},
});
