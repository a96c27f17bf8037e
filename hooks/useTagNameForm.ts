import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { tagNameSchema } from '@/domain/validation';

const tagFormSchema = z.object({ name: tagNameSchema });

interface TagNameForm {
  typedName: string;
  error: FieldError | undefined;
  inputProps: Omit<TextInputProps, 'style'> & { 'aria-label': string };
  submitName: () => void;
}

export function useTagNameForm(initialName: string, onSubmit: (name: string) => void): TagNameForm {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName }, resolver: zodResolver(tagFormSchema) });
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const submitName = form.handleSubmit(({ name }) => onSubmit(name));

  return {
    typedName: field.value,
    error: fieldState.error,
    inputProps: {
      'aria-label': t('tags.name'),
      placeholder: t('tags.name'),
      value: field.value,
      onChangeText: field.onChange,
      onSubmitEditing: () => submitName(),
      returnKeyType: 'done',
    },
    submitName,
  };
}
