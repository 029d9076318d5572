export { VacancyView } from './view/VacancyView';
