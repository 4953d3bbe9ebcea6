const { CodeGenerator, withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');

// expo-sqlite keeps its files under Documents, which iCloud backs up, and no JavaScript API can exempt them.
const EXEMPT_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutBackup = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXEMPT_DOCUMENTS,
      tag: 'without-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/**
 * expo-notifications asks for Apple's push service, which is not used and needs a paid developer account.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withoutRemotePush(withoutBackup(config));
