export const colors = {
  backgroundScreen: '#0B0B0E',
  backgroundCard: '#15161A',
  backgroundRaised: '#1C1E24',
  backgroundControl: '#252830',
  backgroundSelected: '#363A45',
  backdrop: '#000000A6',
  borderSubtle: '#2A2D35',
  borderStrong: '#6B7280',
  foreground: '#F5F5F7',
  foregroundSecondary: '#A9AFB9',
  foregroundMuted: '#8A919E',
  accent: '#62B6FF',
  statusGreen: '#32D74B',
  statusAmber: '#FFB020',
  statusRed: '#FF6B61',
  chartMetric: '#B69CFF',
  transparent: 'transparent',
};

function createTone(color) {
  return { color, fill: `${color}22`, cardFill: `${color}1A`, border: `${color}4D` };
}

/** A colour with its tints. The keys green, amber and red are also the wellness statuses. */
export const tones = {
  neutral: {
    ...createTone(colors.foregroundSecondary),
    cardFill: colors.backgroundCard,
    border: colors.borderSubtle,
  },
  accent: createTone(colors.accent),
  green: createTone(colors.statusGreen),
  amber: createTone(colors.statusAmber),
  red: createTone(colors.statusRed),
  metric: createTone(colors.chartMetric),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const radii = { small: 8, input: 14, row: 16, card: 20, sheet: 28, round: 999 };

export const sizes = { touchTarget: 44, button: 56, avatar: 40, sheetMaxWidth: 430 };
