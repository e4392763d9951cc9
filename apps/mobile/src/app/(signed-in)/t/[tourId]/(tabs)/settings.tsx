export { SettingsScreen as default } from '@/features/tour/settings-screen';
