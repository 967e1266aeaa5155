export { TicketTypeEditor as default } from '@/features/editors/ticket-type-editor';
