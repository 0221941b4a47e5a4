import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../../theme';
import { glyphPaths, type GlyphName } from './glyphs';

export type IconName = keyof typeof Ionicons.glyphMap | GlyphName;

interface IconProps {
  name: IconName;
  size?: number;
  /** A value from `colors` or `tones`. */
  color?: string;
}

function isGlyphName(name: IconName): name is GlyphName {
  return name in glyphPaths;
}

/** Icons are decorative: the enclosing control or adjacent text carries the label. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      {isGlyphName(name) ? (
        <Svg width={size} height={size} viewBox="0 0 48 48">
          {glyphPaths[name].map((path) => (
            <Path key={path} d={path} fill={color} fillRule="evenodd" />
          ))}
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
}
