export { BackupScreen as default } from '@/components/BackupScreen/BackupScreen';
