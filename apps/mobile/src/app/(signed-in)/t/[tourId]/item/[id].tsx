export { ItemEditor as default } from '@/features/day/item-editor';
