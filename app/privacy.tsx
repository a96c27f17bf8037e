export { PrivacyScreen as default } from '@/components/SettingsScreen/PrivacyScreen';
