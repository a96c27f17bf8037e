import { router } from 'expo-router';

export function openReview(draftIds: string[]): void {
  router.navigate({ pathname: '/review', params: { ids: draftIds.join() } });
}
