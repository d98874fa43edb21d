export const colors = {
  background: '#0F172A',
  surface: '#172033',
  surfaceRaised: '#1E293B',
  /** Translucent: it matches `surface` on the page, and `surfaceRaised` on a card or a sheet. */
  control: '#94A3B811',
  tabBar: '#111827',
  border: '#27344B',
  track: '#334155',
  scrim: '#020617B8',
  text: '#F8FAFC',
  textBody: '#CBD5E1',
  textSecondary: '#94A3B8',
  primary: '#38BDF8',
  primaryContainer: '#18354A',
  coach: '#C084FC',
  coachEdge: '#A855F7',
  coachFill: '#9333EA',
  gain: '#22C55E',
  loss: '#F87171',
  lossFill: '#EF4444',
  warning: '#F59E0B',
} as const;
export type ColorName = keyof typeof colors;

/** The last one is the grey for "Other". */
export const chartColors = [
  '#38BDF8',
  '#818CF8',
  '#2DD4BF',
  '#FBBF24',
  '#F472B6',
  '#64748B',
] as const;

/** The chart hues, light enough for 4.5:1 text on their own tint. */
export const monogramColors = ['#38BDF8', '#A5B4FC', '#2DD4BF', '#FBBF24', '#F78FC5'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sheet: 24, card: 14, control: 12, tile: 10, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, logo: 40 } as const;

export const durationsMs = { fast: 150, normal: 240 } as const;
