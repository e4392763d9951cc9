export { DocumentEditor as default } from '@/features/documents/document-editor';
