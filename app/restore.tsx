export { RestoreScreen as default } from '@/components/RestoreScreen/RestoreScreen';
