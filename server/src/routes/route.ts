import type { OpenRouteName, ParsedInput, RouteName, RouteReply } from '@couples/contract/routes';
import type { Request, Response } from 'express';

import type { Caller } from '../lib/accounts/sessions';
import type { Resources } from '../lib/resources';

export type Exchange = { resources: Resources; request: Request; response: Response };

type Call<Name extends RouteName> = Exchange & ParsedInput<Name> & (Name extends OpenRouteName ? unknown : Caller);

/** A handler's result is sent as JSON, or as 204 when it has none, unless it has replied itself. */
export type Handlers = { [Name in RouteName]: (call: Call<Name>) => RouteReply<Name> | Promise<RouteReply<Name>> };
