export { ReceiptListScreen as default } from '@/components/ReceiptListScreen/ReceiptListScreen';
