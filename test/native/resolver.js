const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

/** Worklets' native files need a phone. Its plain ones run the same animations in JavaScript. */
module.exports = (request, options) => {
  const worklets = options.basedir.includes('react-native-worklets') || request.includes('react-native-worklets');
  const extensions = options.extensions?.filter((extension) => !worklets || !extension.includes('native'));
  return resolveForReactNative(request, { ...options, extensions });
};
