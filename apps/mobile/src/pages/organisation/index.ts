export { OrganisationView } from './view/OrganisationView';
