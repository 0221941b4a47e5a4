import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Backdrop, Overlay, useOverlayProgress } from './Overlay';
import { SheetScroll } from './SheetScroll';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Fixed above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Fixed under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Keeps the full height whatever the content, so that filtering does not resize the sheet. */
  isFullHeight?: boolean;
  /** False when `children` bring their own list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  header,
  footer,
  isFullHeight,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useOverlayProgress();
  const dragStartY = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  const getDragDistance = (event: GestureResponderEvent): number =>
    Math.max(0, event.nativeEvent.pageY - dragStartY.get());
  const endDrag = (event: GestureResponderEvent): void => {
    if (getDragDistance(event) > DISMISS_DRAG_DISTANCE) onClose();
    dragDistance.set(withTiming(0));
  };

  return (
    <>
      <Backdrop onClose={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom: insets.bottom + spacing.md },
            slideStyle,
          ]}
        >
          <View
            style={styles.dragArea}
            onStartShouldSetResponder={() => true}
            onResponderGrant={(event) => dragStartY.set(event.nativeEvent.pageY)}
            onResponderMove={(event) => dragDistance.set(getDragDistance(event))}
            onResponderRelease={endDrag}
            onResponderTerminate={endDrag}
          >
            <SheetHandle />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
            </View>
            {subtitle ? (
              <AppText variant="bodySmall" color="muted" style={styles.subtitle}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {header ? <View style={styles.header}>{header}</View> : null}
          {isScrollable ? (
            <SheetScroll hasFooter={Boolean(footer)}>{children}</SheetScroll>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

export function Sheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement {
  return (
    <Overlay isVisible={isVisible}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  dragArea: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.md,
    // The subtitle overlaps the close button's lower edge, and must not take its taps.
    zIndex: 1,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  subtitle: { marginTop: -spacing.sm },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
