export { DiscountCodeEditor as default } from '@/features/editors/discount-code-editor';
