import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';

import { getDraftFormValues, getStorableValues } from '@/domain/receiptForm';
import type { Draft } from '@/domain/records';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { updateDraft } from '@/redux/thunks/drafts';

import { useReceiptForm, type ReceiptForm } from './useReceiptForm';

export interface DraftForm extends ReceiptForm {
  /** Rejects when the draft does not hold all typed values afterwards. */
  storeTypedValues: () => Promise<void>;
}

/** Returns a form that stores each edit in `draft`, so that it survives the end of the process. */
export function useDraftForm(draft: Draft): DraftForm {
  const dispatch = useAppDispatch();
  const defaultCurrency = useAppSelector((state) => state.settings.defaultCurrency);
  const form = useReceiptForm(getDraftFormValues(draft, defaultCurrency, useToday()), draft.typedValues);

  async function storeTypedValues(): Promise<void> {
    const typedValues = getStorableValues(draft, form.values, form.typedValues, defaultCurrency);
    const isStored = shallowEqual(draft.typedValues, { ...draft.typedValues, ...typedValues });
    if (!isStored) await dispatch(updateDraft({ draftId: draft.id, typedValues })).unwrap();
  }

  // A failure must not interrupt typing. Save and Close write again, and report theirs.
  const storeSilently = useEffectEvent(() => void storeTypedValues().catch(() => undefined));
  useEffect(() => storeSilently(), [form.typedValues, form.values.currency, form.values.transactionDate]);

  return { ...form, storeTypedValues };
}
