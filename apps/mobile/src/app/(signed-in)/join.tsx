export { JoinScreen as default } from '@/features/tours/join-screen';
