import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';

import { useFormField, type ReceiptForm } from './useReceiptForm';
import { WrappingInput } from './WrappingInput';

const MAX_VISIBLE_LINE_COUNT = 7;

export function MemoField({ form }: { form: ReceiptForm }): ReactNode {
  const { t } = useTranslation();
  const { value, error, editValue, validateValue, registerRow } = useFormField(form, 'memo');
  return (
    <ScrollTarget ref={registerRow} style={styles.row}>
      <WrappingInput
        aria-label={t('receipt.memo')}
        placeholder={t('reviewFields.memoPlaceholder')}
        maxLineCount={MAX_VISIBLE_LINE_COUNT}
        value={value}
        onChangeText={editValue}
        onBlur={validateValue}
      />
      <ValidationMessage error={error} />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
});
