// Naming what is used lets the web build drop the rest.
export { captureException, captureMessage, close, init } from '@sentry/react-native';
