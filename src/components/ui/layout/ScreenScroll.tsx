import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Omits the bottom inset, which a `ScreenFooter` applies. */
  hasFooter?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen, with its padding and the gap between cards. */
export function ScreenScroll({
  children,
  onRefresh,
  hasFooter,
  contentStyle,
}: ScreenScrollProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        screenStyles.content,
        { paddingBottom: spacing.xl + (hasFooter ? 0 : insets.bottom) },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
});
