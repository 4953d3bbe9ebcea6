// A file of its own gives Sentry's part of the web build a name, by which the service worker leaves it out.
export { captureException, captureMessage, close, init } from '@sentry/react-native';
