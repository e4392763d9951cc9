export { PlaceEditor as default } from '@/features/places/place-editor';
