export { Launch as default } from '@/features/tours/launch';
