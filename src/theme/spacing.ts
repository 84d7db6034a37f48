export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 24,
  xl: 32,
} as const;

export const radius = { sm: 8, md: 12, card: 20, pill: 999 } as const;

/** The least size of anything that can be pressed. */
export const touchSize = 48;

/** Keeps content to a readable width on a tablet. */
export const column = {
  width: "100%",
  maxWidth: 640,
  alignSelf: "center",
} as const;

/** Room at the end of a list for the floating button. */
export const floatingClearance = 96;
