import { colors, tones, type Tone } from './colors';

export const mapColors = {
  land: '#ECF0EA',
  caption: 'rgba(255, 255, 255, 0.62)',
  clusterHalo: 'rgba(2, 62, 138, 0.22)',
} as const;

/** A solid marker in the grey of text would look as prominent as the trucks that are online. */
export function getMarkerColor(tone: Tone): string {
  return tone === 'grey' ? colors.faint : tones[tone].text;
}

/** `opacity` is from 0 to 1. Map overlays take their opacity from an `#RRGGBBAA` colour. */
export function getTranslucentColor(tone: Tone, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return tones[tone].text + alpha.padStart(2, '0');
}
