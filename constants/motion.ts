export const DURATIONS_MS = { short: 200, medium: 250, long: 300 } as const;

export const SPRINGS = {
  dialog: { mass: 1, stiffness: 375, damping: 22 },
  sheet: { mass: 1, stiffness: 447, damping: 31, overshootClamping: true },
  toast: { mass: 1, stiffness: 447, damping: 25 },
} as const;
