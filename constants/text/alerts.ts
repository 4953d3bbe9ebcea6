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
  unnamed: 'Something is waiting for you',
  tapBack: 'Tap back',
  reminder: {
    channel: 'Streak reminders',
    title: 'Keep your streak going',
    body: 'Send a tap before your day together ends at {{time}}.',
    unnamed: 'You have a reminder',
  },
  onlyOpen: 'Taps arrive only while the app is open',
  ask: {
    taps: 'Feel their taps while the app is in the background.',
    reminders: 'Get a reminder before your streak day ends.',
    allow: 'Turn on',
  },
  denied: {
    settings: 'Settings',
    title: 'Allow notifications',
    browser:
      "Your browser blocks them for this site. Open the site's settings from the icon beside the address, and set Notifications to Allow.",
    installed:
      "They are blocked for this app. Open the app's info from its icon or menu, and allow notifications there.",
    phone: "They are turned off for this app in your phone's settings.",
    openSettings: 'Open settings',
  },
  notifications: {
    label: 'Notifications',
    background: 'Alerts come while the app is closed too, and a reminder before your streak day ends.',
    reminders: 'A reminder before your streak day ends. On iPhone, taps wait until you open the app.',
    'open-tab':
      'Alerts come while your browser keeps this app running. Once it is closed, taps wait until you come back.',
    'open-app': 'Here, taps arrive only while the app is open. This switch is for your other devices.',
  },
  mail: {
    accept: 'E-mail me',
    instead: 'E-mail me instead',
    accepted: "You'll get an e-mail when something is waiting.",
    label: 'E-mail alerts',
    hint: 'One e-mail when a tap or message is waiting, or your streak needs you. It names no one.',
  },
  battery: {
    offer: 'Battery saving can delay taps.',
    how: 'Fix',
    title: 'Let taps through',
    hint: 'Battery saving can delay them, and stops them after a restart',
    steps:
      'Android delays taps while the phone rests, and stops them after a restart, unless this app is exempt from battery saving. In the list that opens, show all apps, choose Couples, and pick "Don\'t optimise" or "Unrestricted".',
    open: 'Open the list',
  },
  homeScreen: {
    offer: 'Add this app to your Home Screen.',
    how: 'How',
    title: 'Add to Home Screen',
    hint: 'It then opens like any app, even offline',
    share: 'In Safari, press Share. It may be under the ••• button.',
    add: 'Choose "Add to Home Screen", then Add.',
    open: 'Open Couples from your Home Screen, and sign in there.',
  },
  update: { ready: 'A new version is ready.', take: 'Update' },
  crash: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. What you sent or queued is safe.",
    reopen: 'Reopen',
  },
  address: {
    invalid: 'Enter an address such as couples.example.com',
    insecure: 'The address must start with https://, so that nobody can read along',
    wrongServer: 'Something answered at that address, but it is not a Couples server',
  },
} as const;
