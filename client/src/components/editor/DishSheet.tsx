import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dish } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { limits } from '@/constants/limits';
import { spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import type { DishEditor } from '@/hooks/editor/useDishEditor';
import { getDishNameError, hasDishNamed } from '@/lib/editor/eventErrors';
import { formatCount } from '@/lib/text';

interface DishSheetProps {
  /** The dish to edit, or null to add dishes. */
  dish: Dish | null;
  suggestedDishes: string[];
  editor: DishEditor;
  onClosed: () => void;
}

/** Opens when it mounts. While adding, it stays open after each dish, so that a whole menu takes one visit. */
export function DishSheet({ dish, suggestedDishes, editor, onClosed }: DishSheetProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const [typedName, setTypedName] = useState(dish?.name ?? '');
  const [quantity, setQuantity] = useState(dish?.quantityNeeded ?? 1);
  const [error, setError] = useState<string>();
  const shouldDelete = useRef(false);

  const name = typedName.trim().replace(/\s+/g, ' ');
  const otherDishes = editor.dishes.filter(({ id }) => id !== dish?.id);
  const isFull = otherDishes.length >= limits.dishCount;
  const suggestions =
    dish || isFull ? [] : suggestedDishes.filter((suggestion) => !hasDishNamed(otherDishes, suggestion));
  const claimedQuantity = dish ? editor.getClaimedQuantity(dish.id) : 0;

  function addDish(dishName: string, quantityNeeded: number): void {
    getDeviceServices().haptics.playFeedback('selection');
    editor.addDish({ name: dishName, quantityNeeded });
  }

  function submitDish(): void {
    const nameError = isFull ? `A potluck can list ${limits.dishCount} dishes` : getDishNameError(name, otherDishes);
    if (nameError) return setError(nameError);
    if (dish) {
      editor.updateDish(dish.id, { name, quantityNeeded: quantity });
      setIsOpen(false);
    } else {
      addDish(name, quantity);
      setTypedName('');
      setQuantity(1);
    }
  }

  function requestDeletion(): void {
    shouldDelete.current = true;
    setIsOpen(false);
  }

  function handleClosed(): void {
    onClosed();
    if (dish && shouldDelete.current) void editor.deleteDish(dish);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={handleClosed}
      title={dish ? 'Edit dish' : 'Add dishes'}
      subtitle={dish ? undefined : describeMenu(editor.dishes)}
      hasUnsavedChanges={name !== (dish?.name ?? '')}
    >
      {suggestions.length > 0 && (
        <View style={styles.section}>
          <SectionLabel label="Tap to add" />
          <View style={styles.suggestions}>
            {suggestions.map((suggestion) => (
              <Chip key={suggestion} label={suggestion} icon={Plus} onPress={() => addDish(suggestion, 1)} />
            ))}
          </View>
        </View>
      )}
      <View>
        <TextField
          label="Dish"
          value={typedName}
          onChangeText={(text) => {
            setTypedName(text);
            setError(undefined);
          }}
          maxLength={limits.dishNameLength}
          error={error}
          placeholder="Something to eat, drink or bring"
          submitBehavior="submit"
          onSubmitEditing={submitDish}
        />
        <Row
          title="How many?"
          subtitle={claimedQuantity > 0 ? `Guests have claimed ${claimedQuantity}` : undefined}
          trailing={
            <Stepper
              label="quantity"
              value={quantity}
              min={Math.max(1, claimedQuantity)}
              max={limits.dishQuantity}
              onChange={setQuantity}
            />
          }
        />
      </View>
      <View style={styles.buttons}>
        {dish && <Button label="Remove" variant="danger" onPress={requestDeletion} style={styles.button} />}
        {!dish && name === '' ? (
          <Button label="Done" onPress={() => setIsOpen(false)} style={styles.button} />
        ) : (
          <Button label={dish ? 'Save' : 'Add dish'} onPress={submitDish} style={styles.button} />
        )}
      </View>
    </Sheet>
  );
}

function describeMenu(dishes: Dish[]): string {
  const lastDish = dishes.at(-1);
  if (!lastDish) return 'Guests pick from this list when they reply.';
  const otherCount = dishes.length - 1;
  return `On the list: ${lastDish.name}${otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : ''}`;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
