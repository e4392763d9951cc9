export { RequestScreen as default } from '@/features/invitations/request-screen';
