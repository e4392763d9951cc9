export { TourLayout as default } from '@/features/tour/tour-layout';
