import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { colors, spacing } from '../../../theme';

/** Keeps a field's label in view above its input. */
const LABEL_MARGIN = 48;

export type SheetScrollHandle = Pick<ScrollView, 'scrollTo'>;

interface SheetScrollProps {
  ref?: Ref<SheetScrollHandle>;
  /** Adds a line above the footer while content continues under it. */
  hasFooter: boolean;
  children: ReactNode;
}

/** A sheet's scrolling content. The keyboard shortens it, so it scrolls to the focused input. */
export function SheetScroll({ ref, hasFooter, children }: SheetScrollProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = height > 0 && Math.floor(contentHeight) > Math.ceil(height);

  useImperativeHandle(
    ref,
    () => ({ scrollTo: (options) => scrollRef.current?.scrollTo(options) }),
    [],
  );

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback is not called for an input outside this sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
      style={[styles.scroll, hasFooter && isOverflowing && styles.divided]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { borderBottomWidth: 1, borderBottomColor: colors.transparent },
  divided: { borderBottomColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
