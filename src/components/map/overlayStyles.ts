import { getTranslucentColor, tones } from '../../theme';
import type { MapCircle, MapPolyline } from '../../types/map';

interface StrokeStyle {
  strokeColor: string;
  strokeWidth: number;
}

export function getCircleStyle({ tone }: MapCircle): StrokeStyle & { fillColor: string } {
  return {
    strokeColor: tones[tone].text,
    strokeWidth: 1.5,
    fillColor: getTranslucentColor(tone, 0.13),
  };
}

export function getPolylineStyle({ tone, isMuted }: MapPolyline): StrokeStyle {
  return { strokeColor: getTranslucentColor(tone, isMuted ? 0.3 : 1), strokeWidth: 4 };
}
