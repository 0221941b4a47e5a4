import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type FontWeight } from '../../../theme';
import { AppText } from './AppText';

interface TitleBlockProps {
  title: string;
  subtitle?: string | null;
  color?: ColorName;
  weight?: FontWeight;
  variant?: 'cardTitle' | 'label';
}

/** A title over a muted line. It takes the free width of a row. */
export function TitleBlock({
  title,
  subtitle,
  color,
  weight,
  variant = 'cardTitle',
}: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText variant={variant} color={color} weight={weight} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1, gap: 1 } });
