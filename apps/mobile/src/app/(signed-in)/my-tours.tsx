export { MyToursScreen as default } from '@/features/tours/my-tours-screen';
