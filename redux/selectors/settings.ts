import type { Language } from '@/domain/types';
import type { RootState } from '@/redux/types';

export function selectLanguage(state: RootState): Language {
  return state.settings.language ?? state.system.language;
}
