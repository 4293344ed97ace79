/** Values for the `boxShadow` style. */
export const SHADOWS = {
  control: '0 1px 2px rgba(0, 0, 0, 0.1)',
  tile: '0 2px 8px rgba(0, 0, 0, 0.06)',
  header: '0 2px 5px rgba(0, 0, 0, 0.08)',
  card: '0 4px 12px rgba(0, 0, 0, 0.1)',
  dialog: '0 4px 8px rgba(0, 0, 0, 0.3)',
  floatingButton: '0 8px 16px rgba(117, 140, 113, 0.3)',
} as const;
