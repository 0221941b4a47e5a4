import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  memo,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useRequiredContext } from '../../../context/useRequiredContext';
import { colors, durationsMs } from '../../../theme';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Returns the function that removes `overlayId` again. */
  pushOverlay: (overlayId: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);
OverlayStackContext.displayName = 'OverlayStackContext';

const IsOverlayOpenContext = createContext(false);

/** Keeps the last content during the exit animation, when the owner has cleared its state. */
const OverlayContent = memo(
  function OverlayContent({ children }: { isOpen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previous, next) => !next.isOpen,
);

/** Like `useIsFocused`, but true outside a navigator, where the confirm dialog lives. */
function useIsOwnerFocused(): boolean {
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const listeners = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => listeners.forEach((removeListener) => removeListener?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * Renders `children` above the app. It uses a portal, not `Modal`, because iOS cannot present two
 * sibling modals. `children` see the contexts above `UiProvider` and the owner's navigation.
 */
export function Overlay({
  isVisible,
  children,
}: {
  isVisible: boolean;
  children: ReactNode;
}): ReactElement | null {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const overlayId = useId();
  const { topOverlayId, pushOverlay } = useRequiredContext(OverlayStackContext);
  const isOpen = useIsOwnerFocused() && isVisible;
  // While another screen covers the owner, the content stays mounted, so that a form keeps its input.
  const isCovered = isVisible && !isOpen;
  const [isMounted, setIsMounted] = useState(isVisible);
  // Each opening mounts fresh content, also one that interrupts the exit animation.
  const [opening, setOpening] = useState({ isVisible, count: 0 });
  if (isVisible !== opening.isVisible) {
    setOpening({ isVisible, count: opening.count + Number(isVisible) });
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
    return isOpen ? pushOverlay(overlayId) : undefined;
  }, [isOpen, isVisible, overlayId, pushOverlay]);

  useEffect(() => {
    if (isVisible || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), durationsMs.overlay);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible]);

  if (!isMounted) return null;
  // The host renders an unkeyed array: without `key`, closing one overlay remounts those above it.
  return (
    <Portal key={opening.count}>
      <View
        key={`${overlayId}-${opening.count}`}
        aria-hidden={topOverlayId !== overlayId}
        style={[
          StyleSheet.absoluteFill,
          styles.layer,
          !isOpen && styles.closing,
          isCovered && styles.covered,
        ]}
      >
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <IsOverlayOpenContext value={isOpen}>
              <OverlayContent isOpen={isOpen}>{children}</OverlayContent>
            </IsOverlayOpenContext>
          </NavigationRouteContext>
        </NavigationContext>
      </View>
    </Portal>
  );
}

/** Runs from 0 to 1 as the enclosing overlay opens, and jumps there under reduced motion. */
export function useOverlayProgress(): SharedValue<number> {
  const isOpen = use(IsOverlayOpenContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: durationsMs.overlay,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isOpen, progress]);
  return progress;
}

/** Dims the app, and calls `onClose` on a tap or on Android's Back button. */
export function Backdrop({ onClose }: { onClose: () => void }): ReactElement {
  const isOpen = use(IsOverlayOpenContext);
  const progress = useOverlayProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const closeOverlay = useEffectEvent(onClose);

  // Subscribed once per opening, so that the newest overlay's listener runs first.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  covered: { display: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
});
