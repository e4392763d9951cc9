export { NoticeScreen as default } from '@/features/notifications/notice-screen';
