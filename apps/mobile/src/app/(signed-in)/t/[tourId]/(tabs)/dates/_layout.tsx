export { DatesLayout as default } from '@/features/dates/dates-layout';
