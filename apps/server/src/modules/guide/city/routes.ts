import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';

export const cityRoutes: Routes = (api, { settings }) => {
  route(api, 'GET /city', () => settings.city);
};
