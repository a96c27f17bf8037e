import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  useFormContext,
  type FieldError,
  type FieldPathValue,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';

import { createReceiptFormSchema, type ReceiptFields, type ReceiptFormValues } from '@/domain/validation';
import { useToday } from '@/hooks/useNow';

export type ReceiptForm = UseFormReturn<ReceiptFormValues, unknown, ReceiptFields>;

interface FormField<Value> {
  value: Value;
  error: FieldError | undefined;
  /** True once the user has set the value. OCR never changes it after that. */
  isEdited: boolean;
  editValue: (value: Value) => void;
  validateValue: () => void;
  /** Lets a failed submit focus the input, which scrolls its error into view. */
  registerInput: RefCallBack;
}

export function useReceiptForm(defaultValues: ReceiptFormValues): ReceiptForm {
  return useForm({ defaultValues, resolver: zodResolver(createReceiptFormSchema(useToday())) });
}

export function useFormField<Name extends keyof ReceiptFormValues>(
  name: Name,
): FormField<FieldPathValue<ReceiptFormValues, Name>> {
  const { setValue, trigger } = useFormContext<ReceiptFormValues>();
  const { field, fieldState } = useController<ReceiptFormValues, Name>({ name });
  return {
    value: field.value,
    error: fieldState.error,
    isEdited: fieldState.isTouched,
    // Only an invalid field is validated on change, since a prefix of a valid amount, such as "1,2", can be invalid.
    editValue: (value) =>
      setValue(name, value, { shouldDirty: true, shouldTouch: true, shouldValidate: fieldState.invalid }),
    validateValue: () => trigger(name),
    registerInput: field.ref,
  };
}
