import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../../theme';
import { Card } from '../display/Card';
import { Notice } from '../display/Notice';
import { screenStyles } from '../layout/ScreenScroll';

const RETRY_DELAY_MS = 15_000;

const placeholderHeights = {
  list: [104, 104, 104, 104, 104, 104],
  detail: [168, 104, 104, 104],
  map: [440, 168],
  thread: [104, 104, 104, 104, 104],
} as const;

export type PlaceholderShape = keyof typeof placeholderHeights;

interface LoadingStateProps {
  shape?: PlaceholderShape;
  onRetry: () => void;
}

function getBubbleStyle(index: number): ViewStyle {
  return { width: '70%', alignSelf: index % 2 === 0 ? 'flex-start' : 'flex-end' };
}

export function LoadingState({ shape = 'list', onRetry }: LoadingStateProps): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setIsSlow(true), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  const handleRetry = (): void => {
    setIsSlow(false);
    onRetry();
  };

  return (
    <View style={[screenStyles.content, styles.container]}>
      <ActivityIndicator
        accessible
        role="progressbar"
        accessibilityLabel="Loading"
        color={colors.primary}
      />
      {isSlow && (
        <Notice
          tone="amber"
          icon="time"
          message="This is taking longer than usual."
          action={{ label: 'Retry', onPress: handleRetry }}
        />
      )}
      {placeholderHeights[shape].map((height, index) => (
        <Card
          key={index}
          style={[styles.card, { height }, shape === 'thread' && getBubbleStyle(index)]}
        >
          <View style={[styles.line, styles.titleLine]} />
          <View style={[styles.line, styles.textLine]} />
          <View style={[styles.line, styles.lastLine]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  card: { gap: spacing.md },
  line: { height: 10, borderRadius: radii.pill, backgroundColor: colors.fill },
  titleLine: { width: '45%', height: 16 },
  textLine: { width: '70%' },
  lastLine: { marginTop: 'auto' },
});
