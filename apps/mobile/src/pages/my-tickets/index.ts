export { MyTicketsView } from './view/MyTicketsView';
