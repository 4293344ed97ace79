export const RADII = { sm: 6, md: 8, lg: 12, xl: 16, full: 999 } as const;
