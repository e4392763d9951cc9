export { DatesHome as default } from '@/features/dates/dates-home';
