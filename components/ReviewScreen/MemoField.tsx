import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';

import { useFormField } from './useReceiptForm';

export function MemoField(): ReactNode {
  const { t } = useTranslation();
  const { value, error, editValue, validateValue, registerInput } = useFormField('memo');
  return (
    <View style={styles.field}>
      <AppText variant="tag" color="textSecondary">
        {t('receipt.memo')}
      </AppText>
      <AppTextInput
        ref={registerInput}
        aria-label={t('receipt.memo')}
        placeholder={t('review.memoPlaceholder')}
        multiline
        value={value}
        onChangeText={editValue}
        onBlur={validateValue}
        style={styles.input}
      />
      <ValidationMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, paddingHorizontal: 14, paddingTop: SPACING.sm },
  input: { maxHeight: 160, textAlignVertical: 'top' },
});
