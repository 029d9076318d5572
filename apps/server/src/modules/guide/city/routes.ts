import { citySchema } from '@city-guide/contract/common/city';
import type { Routes } from '../../../platform/module';

export const cityRoutes: Routes = (api, { settings }) => {
  api.get('/city', { schema: { response: { 200: citySchema } } }, () => settings.city);
};
