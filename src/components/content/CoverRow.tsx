import type {Language} from '@halqa/contract';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../theme/metrics';
import {
  AppText,
  Badge,
  Card,
  Column,
  Row,
  Touchable,
  type BadgeProps,
} from '../basics';
import {Cover} from './Cover';

type Props = {
  item: {
    id: string;
    title: string;
    language: Language;
    coverUrl: string | null;
  };
  details: string;
  badge?: BadgeProps;
  trailing?: ReactNode;
  onPress: () => void;
};

export function CoverRow({item, details, badge, trailing, onPress}: Props) {
  return (
    <Card padding={0}>
      <Row gap={0}>
        <Touchable
          onPress={onPress}
          style={[styles.link, Boolean(trailing) && styles.linkBeforeButton]}>
          <View style={styles.cover}>
            <Cover item={item} aspectRatio={1} />
          </View>
          <Column isFlexible gap={4}>
            <AppText
              variant="action"
              language={item.language}
              numberOfLines={2}>
              {item.title}
            </AppText>
            <Row isWrapping gap={4} style={styles.details}>
              {badge && <Badge {...badge} />}
              <AppText variant="meta" color="inkSoft">
                {details}
              </AppText>
            </Row>
          </Column>
        </Touchable>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  linkBeforeButton: {paddingEnd: 0},
  cover: {width: 72, borderRadius: radius.control, overflow: 'hidden'},
  details: {columnGap: 8},
});
