import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { openUpgrade, type UpgradeReason } from '@/navigation/upgrade';
import { selectIsPro } from '@/redux/selectors/entitlement';

import { useAppSelector } from './useRedux';

/** Returns a function that opens Upgrade. `resumeAction` runs if the user comes back with Pro. */
export function useUpgradePrompt(reason: UpgradeReason, resumeAction: () => void): () => void {
  const isPro = useAppSelector(selectIsPro);
  const isFocused = useIsFocused();
  const isPromptOpenRef = useRef(false);

  const handleFocus = useEffectEvent(() => {
    if (isPromptOpenRef.current && isPro) resumeAction();
    isPromptOpenRef.current = false;
  });

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return () => {
    isPromptOpenRef.current = true;
    openUpgrade(reason);
  };
}
