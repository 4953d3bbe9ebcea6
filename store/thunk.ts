import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/create-services';

import type { SessionRoot } from './account/session';

export type AppThunk<Result = void, State = SessionRoot> = ThunkAction<Result, State, Services, UnknownAction>;
