export { TourTabs as default } from '@/features/tour/tour-navigation';
