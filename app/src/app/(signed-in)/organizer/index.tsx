export { HubScreen as default } from '@/features/organizer/hub-screen';
