import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../../theme';
import { Card } from '../display/Card';
import { screenStyles } from '../layout/ScreenScroll';
import { LoadingIndicator } from './LoadingIndicator';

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
  return (
    <View style={[screenStyles.content, styles.container]}>
      <LoadingIndicator onRetry={onRetry} />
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
