import { defineTexts } from '../common/texts';

export const sayBoardFault = defineTexts('board-faults', {
  category: 'Choose a category',
  subcategory: 'Choose a subcategory of this category',
  choice: 'Choose one of: {{options}}',
  chooseOne: 'Choose one',
  eitherField: 'Fill in this field or "{{other}}"',
  priceWithoutAmount: 'Clear the price, or choose a fixed or negotiable one',
  tooManyPhotos: 'An ad can have up to {{max}} photos',
  repeatedPhoto: 'The same photo is listed twice',
  tooManyValues: 'Choose up to {{max}}',
  tooManyWords: 'Search for up to {{max}} words',
  filterOutOfScope: 'This filter does not apply to the chosen category',
});
