export const colors = {
  launch: '#23054D',
  panel: '#17032F',
  sheet: '#2E0A5E',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  transparent: 'transparent',

  card: 'rgba(255, 255, 255, 0.08)',
  cardBorder: 'rgba(255, 255, 255, 0.15)',
  control: 'rgba(255, 255, 255, 0.09)',
  controlBorder: 'rgba(255, 255, 255, 0.28)',
  slotBorder: 'rgba(255, 255, 255, 0.5)',
  divider: 'rgba(255, 255, 255, 0.12)',
  track: 'rgba(14, 0, 32, 0.4)',
  selectedBorder: '#B98BFF',
  glow: '#9B3BEB',

  text: '#FFFFFF',
  textSecondary: '#D9C6EE',
  sectionLabel: '#DDB8F0',
  termLink: '#FFEDB3',
  onAction: '#2A0756',

  accent: '#FFD54F',
  accentTint: 'rgba(255, 213, 79, 0.12)',
  accentBorder: 'rgba(255, 213, 79, 0.55)',
  valid: '#7FF0B0',
  validTint: 'rgba(127, 240, 176, 0.12)',
  validBorder: 'rgba(127, 240, 176, 0.5)',
  warning: '#FF9F43',
  warningTint: 'rgba(255, 159, 67, 0.15)',
  warningBorder: 'rgba(255, 159, 67, 0.65)',
  invalid: '#FF9EA1',
  invalidTint: 'rgba(255, 110, 115, 0.12)',
  invalidBorder: 'rgba(255, 158, 161, 0.55)',
  invalidOutline: '#FF6B70',
  destructive: '#D32F3A',

  cameraBackground: '#000000',
  cameraScrim: 'rgba(0, 0, 0, 0.66)',
} as const;

interface GradientDefinition {
  direction: 'vertical' | 'diagonal';
  stops: readonly { offset: number; color: string }[];
}

export const gradients = {
  screen: {
    direction: 'vertical',
    stops: [
      { offset: 0, color: colors.launch },
      { offset: 0.62, color: '#4B0082' },
      { offset: 1, color: '#6B0C83' },
    ],
  },
  action: {
    direction: 'diagonal',
    stops: [
      { offset: 0, color: '#FFDD55' },
      { offset: 1, color: '#F7A81E' },
    ],
  },
  primary: {
    direction: 'diagonal',
    stops: [
      { offset: 0, color: '#8E2DE2' },
      { offset: 1, color: '#4A00E0' },
    ],
  },
} as const satisfies Record<string, GradientDefinition>;

/** Values for `boxShadow`; `elevation` paints an opaque patch under translucent Android views. */
export const shadows = {
  card: '0 6px 10px rgba(0, 0, 0, 0.3)',
  action: '0 4px 18px rgba(247, 168, 30, 0.35)',
  highlight: '0 0 10px rgba(255, 213, 79, 0.6)',
  overlay: '0 8px 28px rgba(0, 0, 0, 0.5)',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radii = {
  small: 12,
  control: 14,
  button: 18,
  card: 22,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  cardPadding: 14,
  screenPadding: 16,
  maxContentWidth: 600,
  iconStroke: 2.3,
} as const;
