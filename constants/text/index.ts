import { use as withPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './account';
import { alerts } from './alerts';
import { common } from './common';
import { isolate } from './direction';
import { editors } from './editors';
import { home } from './home';
import { leaving } from './leaving';
import { lock } from './lock';
import { pairing } from './pairing';
import { premium } from './premium';
import { settings } from './settings';
import { stats } from './stats';
import { streak } from './streak';
import { time } from './time';
import { timeline } from './timeline';

const english = {
  account,
  alerts,
  common,
  editors,
  home,
  leaving,
  lock,
  pairing,
  premium,
  settings,
  stats,
  streak,
  time,
  timeline,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// i18next fills placeholders one after another, so a name of "{{count}}" would be filled in turn.
// Values get a character that typed text never holds after each `{` and `$`, and lose it again at the end.
const SHIELD = '\u0000';

void withPlugin(initReactI18next)
  .use({ type: 'postProcessor', name: 'unshield', process: (text: string) => text.replaceAll(SHIELD, '') })
  .init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    interpolation: { escape: (value) => isolate(String(value)).replace(/[{$]/g, `$&${SHIELD}`) },
    postProcess: 'unshield',
  });
