export { ComposeScreen as default } from '@/features/notifications/compose-screen';
