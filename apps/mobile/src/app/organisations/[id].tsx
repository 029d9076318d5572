export { OrganisationView as default } from '@/pages/organisation';
