export const alerts = {
  partner: 'Your partner',
  tap: {
    thinking: '{{name}} is thinking of you',
    hug: '{{name}} sent you a hug',
    miss: '{{name}} misses you',
    goodnight: '{{name}} says goodnight',
  },
  taps: '{{name}} sent you {{count}} taps',
  message: '{{name}} sent you a message',
  messages: '{{name}} sent you {{count}} messages',
  channel: 'Taps and messages ({{pack}})',
  listening: { title: 'Listening for taps', body: 'So that they reach you while the app is closed' },
  address: {
    invalid: 'Enter an address such as couples.example.com',
    insecure: 'The address must start with https://, so that nobody can read along',
    wrongServer: 'Something answered at that address, but it is not a Couples server',
  },
} as const;
