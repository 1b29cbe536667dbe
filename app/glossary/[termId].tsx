export { TermScreen as default } from '@/features/glossary';
