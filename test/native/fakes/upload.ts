/** Node's FormData is the browser's. React Native's own, which takes a part by its address, can't reach a server here. */
export { photoForm } from '../../../services/photos/photos-file.web';

export const SMALL_PHOTO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';
