import type { ColorName } from './colors';

/** Background and foreground pairs with a contrast of at least 4.5 in both color schemes. */
export const tones = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  accentSoft: { background: 'accentSoft', foreground: 'text' },
  selected: { background: 'selected', foreground: 'surface' },
  onBrand: { background: 'onBrandSurface', foreground: 'onBrand' },
  success: { background: 'successSoft', foreground: 'success' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  flag: { background: 'flag', foreground: 'onAccent' },
  critical: { background: 'critical', foreground: 'onAccent' },
  ai: { background: 'ai', foreground: 'surface' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
