import type { ComponentProps, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { OptionRow } from './OptionRow';
import { Separator } from './Separator';
import { SPACING } from './theme';

interface OptionListProps {
  options: ComponentProps<typeof OptionRow>[];
  emptyMessage: string;
}

/** The results of a search in a sheet. Its height is fixed, so that the sheet stays still while the user types. */
export function OptionList({ options, emptyMessage }: OptionListProps): ReactNode {
  return (
    <Card style={styles.list}>
      <FlatList
        data={options}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <OptionRow {...item} />}
        ItemSeparatorComponent={() => <Separator inset={SPACING.lg} />}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
            {emptyMessage}
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { height: 385, flexShrink: 1 },
  emptyMessage: { padding: SPACING.xl },
});
