export { TourHome as default } from '@/features/tour/tour-home';
