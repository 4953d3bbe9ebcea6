export { tapFromSplash } from '@/store/launch';

// The store starts, and reads the device's storage, while the screens are still being fetched.
void import(/* webpackChunkName: 'first-screens' */ './launch');
