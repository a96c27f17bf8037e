import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FramedInput } from '@/components/ui/FramedInput';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PasswordInputProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing' | 'autoFocus'> {
  label: string;
  errorMessage: string | null;
}

export function PasswordInput({ label, errorMessage, ...inputProps }: PasswordInputProps): ReactNode {
  const { t } = useTranslation();
  // A hidden field offers no Japanese or Chinese keyboard, so such a password is typed while it is shown.
  const [isShown, setIsShown] = useState(false);
  useAnnouncement(errorMessage);

  const visibilityButton = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      color="textSecondary"
      label={t(isShown ? 'backup.hidePassword' : 'backup.showPassword')}
      onPress={() => setIsShown(!isShown)}
    />
  );

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <FramedInput
        aria-label={label}
        icon="key-outline"
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={visibilityButton}
        {...inputProps}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="danger" style={styles.text}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  text: { paddingHorizontal: SPACING.xs },
});
