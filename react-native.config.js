// Only Android has a listener. On iOS the library would take the notification centre from expo-notifications.
module.exports = { dependencies: { 'react-native-notify-kit': { platforms: { ios: null } } } };
