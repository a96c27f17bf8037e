import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DialogChoice, DialogOptions } from '@/hooks/useDialog';

import { AppText } from './AppText';
import { Button } from './Button';
import { OverlayTitle } from './OverlayTitle';
import { getFloatingShadow, RADIUS, SPACING, useColors } from './theme';

interface DialogProps {
  options: DialogOptions;
  onChoose: (choice: DialogChoice) => void;
}

export function Dialog({ options, onChoose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, message, confirmLabel, isDestructive, alternativeLabel } = options;
  const cancelLabel = options.cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.ok');

  return (
    <View style={[styles.dialog, { backgroundColor: colors.surface, boxShadow: getFloatingShadow(colors) }]}>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.texts}>
        <OverlayTitle>{title}</OverlayTitle>
        {typeof message === 'string' ? (
          <AppText color="textSecondary">{message}</AppText>
        ) : (
          message.map(({ heading, text }, index) => (
            <View key={index} accessible>
              <AppText variant="rowTitle">{heading}</AppText>
              <AppText color="textSecondary">{text}</AppText>
            </View>
          ))
        )}
      </ScrollView>
      <View style={alternativeLabel ? styles.buttonColumn : styles.buttonRow}>
        <Button variant="secondary" label={cancelLabel} onPress={() => onChoose('cancel')} style={styles.button} />
        {alternativeLabel !== undefined && (
          <Button variant="secondaryDanger" label={alternativeLabel} onPress={() => onChoose('alternative')} />
        )}
        {confirmLabel !== undefined && (
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onChoose('confirm')}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '85%',
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  texts: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  buttonColumn: { flexDirection: 'column-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '46%' },
});
