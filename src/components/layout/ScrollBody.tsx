import {createContext, useCallback, useContext, useRef} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';

type Props = ScrollViewProps & {gap?: number; padding?: number};

const RevealContext = createContext<(view: View) => void>(() => {});

/** Returns a function that scrolls a view to the top of the enclosing ScrollBody. */
export const useRevealView = () => useContext(RevealContext);

export function ScrollBody({
  gap = 16,
  padding = 16,
  children,
  ...props
}: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(0, y - 16)}),
      );
    }
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, {gap, padding}]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
