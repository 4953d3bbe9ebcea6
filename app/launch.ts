import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { holdSplash } from '@/services/splash/splash';
import { store } from '@/store/launch';

import { Root } from './root';

void holdSplash();
registerRootComponent(() => createElement(Root, { store }));
