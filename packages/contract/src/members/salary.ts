import type { City } from '../common/city';
import { blankable, wholeNumberField } from '../common/fields';
import { currencyUnit } from '../common/whole-number';

const MAX_SALARY = 999_999_999;

/** A monthly amount, read as a price is. */
export const salaryField = (city: City) =>
  blankable(wholeNumberField({ max: MAX_SALARY, unit: currencyUnit(city) }));
