import type { RootState } from '@/redux/types';

export function selectIsArchiveLoaded(state: RootState): boolean {
  return state.launch.status === 'ready';
}
