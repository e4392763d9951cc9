export { SignedInLayout as default } from '@/features/sign-in/signed-in-layout';
