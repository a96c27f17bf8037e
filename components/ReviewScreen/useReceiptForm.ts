import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useController,
  useForm,
  useWatch,
  type FieldError,
  type FieldPathValue,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';

import type { TypedValues } from '@/domain/receiptForm';
import type { FormContent, Scan } from '@/domain/receiptFormStatus';
import type { ReceiptFormValues } from '@/domain/records';
import { createReceiptFormSchema, type ReceiptFields } from '@/domain/validation';
import { useToday } from '@/hooks/useNow';

type FieldName = keyof ReceiptFormValues;
type FieldValue<Name extends FieldName> = FieldPathValue<ReceiptFormValues, Name>;

// From top to bottom.
const VALIDATED_ROW_NAMES: FieldName[] = [
  'storeName',
  'transactionDate',
  'amountText',
  'taxText',
  'registrationNumber',
  'memo',
];

export interface ReceiptForm extends UseFormReturn<ReceiptFormValues, unknown, ReceiptFields>, FormContent {
  editValue: <Name extends FieldName>(name: Name, value: FieldValue<Name>) => void;
  /** Sets values that do not count as typed. */
  fillValues: (values: ReceiptFormValues) => void;
}

export interface RecognizedFieldProps {
  form: ReceiptForm;
  scan: Scan | null;
}

interface FormField<Value> {
  value: Value;
  error: FieldError | undefined;
  isTyped: boolean;
  editValue: (value: Value) => void;
  validateValue: () => void;
  /** A failed submit scrolls to the row of the first invalid field. */
  registerRow: RefCallBack;
}

export function useReceiptForm(defaultValues: ReceiptFormValues, storedTypedValues: TypedValues = {}): ReceiptForm {
  const resolver = zodResolver(createReceiptFormSchema(useToday()));
  const form = useForm({ defaultValues, resolver, shouldFocusError: false });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const [typedValues, setTypedValues] = useState(storedTypedValues);
  const { errors, submitCount } = form.formState;
  const invalidNames = VALIDATED_ROW_NAMES.filter((name) => errors[name]);

  // This runs after the render, because an error under More mounts its row only then.
  const scrollToFirstError = useEffectEvent(() => invalidNames[0] && form.setFocus(invalidNames[0]));
  useEffect(() => scrollToFirstError(), [submitCount]);

  /** Valid fields are not validated on a change, since a prefix of a valid amount, such as "1,2", can be invalid. */
  function revalidateErrors(): void {
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  }

  function editValue<Name extends FieldName>(name: Name, value: FieldValue<Name>): void {
    form.setValue(name, value, { shouldDirty: true });
    setTypedValues((previousValues) => ({ ...previousValues, [name]: value }));
    revalidateErrors();
  }

  function fillValues(filledValues: ReceiptFormValues): void {
    form.setValues(filledValues);
    revalidateErrors();
  }

  return { ...form, values, typedValues, editValue, fillValues };
}

export function useFormField<Name extends FieldName>(form: ReceiptForm, name: Name): FormField<FieldValue<Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    error: fieldState.error,
    isTyped: name in form.typedValues,
    editValue: (value) => form.editValue(name, value),
    validateValue: () => form.trigger(name),
    registerRow: field.ref,
  };
}
