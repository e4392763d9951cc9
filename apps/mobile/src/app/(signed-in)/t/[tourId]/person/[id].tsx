export { PersonEditor as default } from '@/features/team/person-editor';
