import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { memberOf } from '../members/accounts/access';
import { fileReport } from './reports';

export const reportRoutes: Routes = (api, context) => {
  route(api, 'POST /reports', { access: 'poster' }, (request) =>
    fileReport(context, memberOf(request).id, request.body),
  );
};
