import {createContext, useContext, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {getRevealOffset} from './revealOffset';

type Props = ScrollViewProps & {gap?: number; padding?: number};

type Viewport = {
  /** Shrinks when the keyboard opens. */
  height: number;
  revealView: (view: View | null) => void;
};

const SCROLL_EVENT_INTERVAL_MS = 50;

const ViewportContext = createContext<Viewport>({
  height: Infinity,
  revealView() {},
});

/** The visible part of the enclosing ScrollBody. */
export const useViewport = () => useContext(ViewportContext);

export function ScrollBody({
  gap = 16,
  padding = 16,
  onScroll,
  children,
  ...props
}: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const viewport = useMemo(
    (): Viewport => ({
      height: viewportHeight,
      revealView(view) {
        if (contentRef.current) {
          view?.measureLayout(contentRef.current, (_x, top, _width, height) =>
            scrollRef.current?.scrollTo({
              y: getRevealOffset(
                {top, height},
                {top: scrollOffset.current, height: viewportHeight},
              ),
              animated: false,
            }),
          );
        }
      },
    }),
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.content}
      {...props}
      // A covered screen can report a height of 0.
      onLayout={event =>
        setViewportHeight(event.nativeEvent.layout.height || viewportHeight)
      }
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, {gap, padding}]}>
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
