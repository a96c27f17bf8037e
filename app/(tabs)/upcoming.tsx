export { UpcomingScreen as default } from '@/components/UpcomingScreen/UpcomingScreen';
