export { StayEditor as default } from '@/features/lodging/stay-editor';
