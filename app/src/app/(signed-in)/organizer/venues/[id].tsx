export { VenueEditor as default } from '@/features/editors/venue-editor';
