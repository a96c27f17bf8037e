import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { getDraftFormValues, getStorableValues } from '@/domain/receiptForm';
import type { Draft } from '@/domain/records';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { updateDraft } from '@/redux/thunks/drafts';

import { useDraftScan, type DraftScan } from './useDraftScan';
import { useReceiptForm, type ReceiptForm } from './useReceiptForm';

export interface DraftForm extends ReceiptForm {
  scan: DraftScan | null;
  /** Rejects when the draft does not hold all typed values afterwards. */
  persistTypedValues: () => Promise<void>;
}

/** Returns a form that is filled from the pages of `draft`, and writes each edit to it. */
export function useDraftForm(draft: Draft): DraftForm {
  const dispatch = useAppDispatch();
  const defaultCurrency = useAppSelector((state) => state.settings.defaultCurrency);
  const form = useReceiptForm(getDraftFormValues(draft, defaultCurrency, useToday()), draft.typedValues);
  const scan = useDraftScan(draft.pages, form);
  const typedValues = getStorableValues(form, scan);
  // `draft` lags behind a write in progress, so it cannot tell whether an edit that undoes the last one needs a write.
  const requestedValuesRef = useRef(typedValues);

  useEffect(() => {
    if (shallowEqual(requestedValuesRef.current, typedValues)) return;
    requestedValuesRef.current = typedValues;
    // A failure must not interrupt typing. Save and Close write again, and report theirs.
    void dispatch(updateDraft({ draftId: draft.id, typedValues }));
  });

  async function persistTypedValues(): Promise<void> {
    if (shallowEqual(draft.typedValues, typedValues)) return;
    await dispatch(updateDraft({ draftId: draft.id, typedValues })).unwrap();
  }

  return { ...form, scan, persistTypedValues };
}
