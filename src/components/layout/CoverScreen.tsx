import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../context/appTheme';
import {HEADER_HEIGHT} from '../../theme/metrics';
import {Column, Row} from '../basics';
import {Cover} from '../content/Cover';
import {ConnectionBanner} from '../lists/ConnectionBanner';
import {ScrollBody} from './ScrollBody';
import {BackButton, ScreenFrame} from './StackScreen';

type Props = PropsWithChildren<{
  item: {id: string; coverUrl: string | null};
  actions?: ReactNode;
  footer?: ReactNode;
}>;

const COVER_ASPECT_RATIO = 1.75;
const SOLID_HEADER_OFFSET = 120;

/** A detail screen whose buttons float over its cover. */
export function CoverScreen({item, actions, footer, children}: Props) {
  const {colors} = useAppTheme();
  const {top} = useSafeAreaInsets();
  const [isPastCover, setPastCover] = useState(false);
  return (
    <ScreenFrame footer={footer}>
      <Column isFlexible style={{marginTop: top}}>
        <Row
          style={[
            styles.header,
            isPastCover && {backgroundColor: colors.surface},
          ]}>
          <BackButton background="scrim" />
          <Row>{actions}</Row>
        </Row>
        <ScrollBody
          gap={0}
          padding={0}
          onScroll={event =>
            setPastCover(
              event.nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET,
            )
          }>
          <Cover item={item} aspectRatio={COVER_ASPECT_RATIO} isFullSize />
          <View style={styles.content}>
            <ConnectionBanner />
            {children}
          </View>
        </ScrollBody>
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    width: '100%',
    height: HEADER_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  content: {gap: 16, paddingHorizontal: 20, paddingTop: 16, paddingBottom: 32},
});
