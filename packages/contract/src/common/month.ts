// A month is stored as `2028-03`, and compared as the number 202803.

export const monthNumber = (month: string) => Number(month.replace('-', ''));

export const monthText = (number: number) => String(number).replace(/\d\d$/, '-$&');

/** `03/2028`, as an inspection sticker has it. */
export const displayMonth = (month: string) => month.split('-').reverse().join('/');
