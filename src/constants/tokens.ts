export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 40 } as const;
export type Space = keyof typeof space;

export const radius = { control: 8, card: 12, sheet: 20, round: 999 } as const;

export const heights = {
  touch: 44,
  control: 48,
  /** The crew's main actions, pressed in gloves. */
  glove: 56,
} as const;

export const widths = {
  rail: 168,
  listPane: 328,
  dialog: 420,
  toast: 480,
  form: 560,
  reading: 760,
} as const;

export const breakpoints = { phone: 300, tablet: 600, wide: 900 } as const;

export const motion = { pressScale: 0.97, pressMs: 90, enterMs: 250, leaveMs: 150 } as const;
