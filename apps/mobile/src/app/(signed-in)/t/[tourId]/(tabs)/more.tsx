export { MoreScreen as default } from '@/features/tour/more-screen';
