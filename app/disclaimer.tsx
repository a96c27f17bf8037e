export { DisclaimerScreen as default } from '@/components/SettingsScreen/DisclaimerScreen';
