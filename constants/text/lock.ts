export const lock = {
  title: 'App lock',
} as const;
