export { Modal as DialogLayer } from 'react-native';
