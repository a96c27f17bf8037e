export { TagsScreen as default } from '@/components/TagsScreen/TagsScreen';
