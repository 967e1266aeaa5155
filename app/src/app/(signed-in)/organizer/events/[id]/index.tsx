export { OwnEventScreen as default } from '@/features/organizer/own-event-screen';
