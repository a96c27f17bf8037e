import type { Language } from '@/domain/records';
import type { RootState } from '@/redux/types';

export function selectLanguage(state: RootState): Language {
  return state.settings.language ?? state.system.language;
}
