import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING, useColors } from '@/components/ui/theme';
import type { Receipt } from '@/domain/records';
import { findMatchedLine } from '@/domain/search/findMatchedLine';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';

const MAX_PREFIX_LENGTH = 10;

/** Cuts the start of a long line, so that the match stays visible. */
function shortenPrefix(prefix: string): string {
  const characters = [...prefix];
  return characters.length > MAX_PREFIX_LENGTH ? `…${characters.slice(-MAX_PREFIX_LENGTH).join('')}` : prefix;
}

export function PrintedMatchLine({ receipt, query }: { receipt: Receipt; query: string }): ReactNode {
  const colors = useColors();
  const line = findMatchedLine(receipt, useAppSelector(selectTags), query);
  if (!line) return null;

  return (
    <View style={styles.line}>
      <Icon name="text-recognition" color="textSecondary" size={14} />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
        {shortenPrefix(line.prefix)}
        <AppText variant="caption" style={{ backgroundColor: colors.highlight }}>
          {line.match}
        </AppText>
        {line.suffix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
