export const time = {
  today: 'today at {{time}}',
  tomorrow: 'tomorrow at {{time}}',
  yesterday: 'yesterday at {{time}}',
  onDate: '{{date}} at {{time}}',
  midnight: 'midnight',
  deadline: { today: '{{time}} today', tomorrow: '{{time}} tomorrow' },
  minutesLeft: '{{minutes}} min left.',
  hoursLeft: '{{hours}} h {{minutes}} min left.',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  daysAgo: '{{count}} days ago',
} as const;
