export { MyTicketsView as default } from '@/pages/my-tickets';
