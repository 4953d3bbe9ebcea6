import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { createStore } from '@/store';
import { startApp } from '@/store/start';

void preventAutoHideAsync();

// Started outside React, because on Android the socket outlives the screens.
const store = createStore();
startApp(store);

registerRootComponent(() => createElement(Root, { store }));
