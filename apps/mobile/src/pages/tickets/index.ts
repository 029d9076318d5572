// What the checkout, My tickets and the app's frame share. It has no route of its own.
export { useTicket, useTicketWatch, watchTicket } from './business/useTicket';
export { SessionFacts } from './components/SessionFacts';
export { TicketCard } from './components/TicketCard';
export { ticketsApi } from './services/tickets';
