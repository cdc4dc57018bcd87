/** `inline` separates an icon from its label; `inset` pads a small control. */
export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
  screen: 20,
  inline: 6,
  inset: 10,
} as const;

export const radii = { small: 4, field: 12, tile: 16, card: 20, sheet: 28, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  buttonSmall: 40,
  field: 52,
  fieldMultiline: 96,
  row: 56,
  rowTwoLines: 64,
  header: 60,
  tabBar: 64,
  icon: 20,
  iconTiny: 14,
  iconSmall: 16,
  iconLarge: 28,
  iconStroke: 1.75,
  iconTile: 36,
  avatar: 44,
  avatarMedium: 40,
  avatarSmall: 32,
  border: 1,
  textMaxWidth: 300,
  panelMaxWidth: 420,
  formMaxWidth: 560,
  gridMaxWidth: 1120,
} as const;

export const opacities = { disabled: 0.45, pressed: 0.8 } as const;
