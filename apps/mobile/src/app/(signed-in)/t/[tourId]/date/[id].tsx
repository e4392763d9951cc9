export { DateEditor as default } from '@/features/dates/date-editor';
