export { VacancyView as default } from '@/pages/vacancy';
