import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dish } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { limits } from '@/constants/limits';
import { sizes, spacing } from '@/constants/spacing';
import type { DishEditor } from '@/hooks/editor/useDishEditor';

interface DishRowProps {
  dish: Dish;
  editor: DishEditor;
  onEdit: () => void;
}

export function DishRow({ dish, editor, onEdit }: DishRowProps): ReactElement {
  const claimedQuantity = editor.getClaimedQuantity(dish.id);
  const subtitle = claimedQuantity > 0 ? `${claimedQuantity} claimed` : undefined;
  return (
    <View style={styles.row}>
      <Row
        title={dish.name}
        subtitle={subtitle}
        accessibilityLabel={[`Edit ${dish.name}`, subtitle].filter(Boolean).join(', ')}
        onPress={onEdit}
        style={styles.name}
      />
      <Stepper
        label={dish.name}
        value={dish.quantityNeeded}
        min={editor.getMinQuantity(dish.id)}
        max={limits.dishQuantity}
        onChange={(quantityNeeded) => editor.updateDish(dish.id, { quantityNeeded })}
        onRemove={() => void editor.deleteDish(dish)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: sizes.icon + spacing.md },
  name: { flex: 1 },
});
