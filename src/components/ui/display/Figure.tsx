import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../../theme';
import { AppText } from './AppText';

const textVariants = {
  small: { value: 'section', unit: 'small' },
  medium: { value: 'figure', unit: 'bodySmall' },
  large: { value: 'display', unit: 'input' },
} as const;

interface FigureProps {
  value: string | number;
  unit?: string;
  label?: string;
  size?: keyof typeof textVariants;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Figure({
  value,
  unit,
  label,
  size = 'medium',
  tone,
  style,
}: FigureProps): ReactElement {
  const variants = textVariants[size];
  return (
    <View accessible style={style}>
      <AppText variant={variants.value} tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit ? (
          <AppText
            variant={variants.unit}
            color="muted"
            adjustsFontSizeToFit
            style={{ letterSpacing: 0 }}
          >{` ${unit}`}</AppText>
        ) : null}
      </AppText>
      {label ? (
        <AppText variant="small" color="muted">
          {label}
        </AppText>
      ) : null}
    </View>
  );
}
