import { defineTexts } from './texts';

export const sayFault = defineTexts('faults', {
  required: 'Fill in this field',
  notText: 'Enter text',
  tooShort: 'Enter at least {{min}} characters',
  tooLong: 'Keep it to {{max}} characters; this has {{length}}',
  notNumber: 'Enter a number in digits, such as 1500',
  negative: 'Enter a number without a minus sign',
  fraction: 'Enter a whole number, without decimals',
  grouping: 'The separators make this number unclear. Enter the digits alone',
  abbreviated: 'Write the number in full, such as 15000 for 15k',
  otherCurrency: 'Enter the amount in {{unit}}, not in another currency',
  miles: 'Enter kilometres, not miles',
  otherUnit: 'Enter the number alone, in {{unit}}',
  outOfRange: 'Enter a number from {{min}} to {{max}}',
  yearOutOfRange: 'Enter a year from {{min}} to {{max}}',
  reversedRange: 'The upper limit is below the lower one',
  phone: 'Enter one full phone number, with its area or country code',
  phoneExtension: 'Enter the number without an extension',
});
