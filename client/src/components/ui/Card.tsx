import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';

interface CardProps extends ViewProps {
  /** Draws a divider between the children and leaves the vertical padding to them. */
  hasRows?: boolean;
  isSelected?: boolean;
}

export function Card({ hasRows = false, isSelected = false, style, children, ...props }: CardProps): ReactElement {
  return (
    <View style={[styles.card, hasRows && styles.rows, isSelected && styles.selected, style]} {...props}>
      {hasRows
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rows: { paddingVertical: 0 },
  selected: { borderColor: colors.text },
  divider: { height: sizes.border, backgroundColor: colors.border },
});
