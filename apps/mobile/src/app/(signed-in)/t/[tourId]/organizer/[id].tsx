export { OrganizerEditor as default } from '@/features/contacts/organizer-editor';
