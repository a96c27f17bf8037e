import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Separator } from './Separator';
import { RADIUS, useColors } from './theme';

interface CardProps {
  children: ReactNode;
  /** When set, a separator with this left inset is drawn between the children. */
  separatorInset?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, separatorInset, style }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && separatorInset !== undefined && <Separator inset={separatorInset} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
