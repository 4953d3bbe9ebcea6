import { showSplashButton } from '@/services/splash/splash-button';

const launch = (): Promise<typeof import('@/app/launch-in-steps')> =>
  import(/* webpackChunkName: 'store' */ '@/app/launch-in-steps');

// Starting the app keeps a slow phone from painting, so the button goes first.
void showSplashButton(async () => (await launch()).tapFromSplash()).then(launch);
