import type { City } from '../common/city';
import { blankable, numberField } from '../common/fields';
import { currencyUnit } from '../common/typed-number';

const MAX_SALARY = 999_999_999;

/** A monthly amount, read as a price is. */
export const salaryField = (city: City) =>
  blankable(numberField({ max: MAX_SALARY, unit: currencyUnit(city) }));
