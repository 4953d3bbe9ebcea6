export const leaving = {
  title: 'Leaving',
} as const;
