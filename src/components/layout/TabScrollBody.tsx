import {useScrollToTop} from '@react-navigation/native';
import {useRef, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useBottomInset} from '../../context/bars';
import {HEADER_HEIGHT} from '../../theme/metrics';

/** The body of a TabScreen that is not a list. */
export function TabScrollBody({children}: PropsWithChildren) {
  const scrollRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomInset() + 16;
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      style={styles.body}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: {marginTop: HEADER_HEIGHT},
  content: {gap: 12, paddingHorizontal: 12, paddingTop: 4},
});
