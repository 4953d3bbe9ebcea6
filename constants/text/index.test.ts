import { t } from 'i18next';

import '.';

test.each(['<img src=x onerror=alert(1)>', '{{email}}', '{{name}} $t(x)', '$t(home.title)', "$& $' $$", '{{- email}}'])(
  'a name of %s is shown as typed',
  (name) => {
    expect(t('settings.profile.hint', { name, email: name })).toBe(`${name} · ${name}`);
    expect(t('settings.profile.hint', { name, email: 'a@b.c' })).toBe(`${name} · a@b.c`);
  },
);

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  jest.replaceProperty(globalThis, 'Intl', { ...Intl, PluralRules: undefined } as never);
  jest.isolateModules(() => {
    jest.requireActual('.');
    const { t: translate } = jest.requireActual('i18next');
    expect([1, 2].map((count) => translate('common.milestones.year', { count }))).toEqual([
      'One year together',
      '2 years together',
    ]);
  });
  jest.restoreAllMocks();
});
