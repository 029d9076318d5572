export type JobMove = 'close' | 'hide' | 'show' | 'delete';
