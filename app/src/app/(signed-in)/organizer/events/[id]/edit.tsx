export { EventEditor as default } from '@/features/editors/event-editor';
