import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuestReply, Replies } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { limits } from '@/constants/limits';
import { sizes, spacing } from '@/constants/spacing';
import { useReplyForm } from '@/hooks/replies/useReplyForm';
import { getFirstName } from '@/lib/guests/format';
import { REPLY_STATUSES, STATUS_LABELS } from '@/lib/replies/replyText';

import { STATUS_STYLES } from './StatusBadge';

interface RecordReplySheetProps {
  eventId: string;
  guest: GuestReply;
  dishes: Replies['dishes'];
  isOpen: boolean;
  onClose: () => void;
}

export function RecordReplySheet({ eventId, guest, dishes, isOpen, onClose }: RecordReplySheetProps): ReactElement {
  const { values, changeValues, ...form } = useReplyForm(eventId, guest, onClose);
  const { status, partySize, companionNames, quantityByDishId } = values;
  const visibleNames = Array.from({ length: partySize - 1 }, (_, index) => companionNames[index] ?? '');

  function changeCompanionName(index: number, name: string): void {
    const names = [...visibleNames, ...companionNames.slice(visibleNames.length)];
    changeValues({ companionNames: names.map((current, nameIndex) => (nameIndex === index ? name : current)) });
  }

  function renderDish({ id, name, quantityNeeded, quantityClaimed }: Replies['dishes'][number]): ReactElement {
    const ownQuantity = guest.claims.find(({ dishId }) => dishId === id)?.quantity ?? 0;
    const availableQuantity = quantityNeeded - quantityClaimed + ownQuantity;
    const changeQuantity = (quantity: number): void =>
      changeValues({ quantityByDishId: { ...quantityByDishId, [id]: quantity } });
    return (
      <Row
        key={id}
        title={name}
        subtitle={availableQuantity <= 0 ? 'Already covered' : undefined}
        trailing={
          <Stepper
            label={name}
            value={quantityByDishId[id] ?? 0}
            min={0}
            max={availableQuantity}
            onChange={changeQuantity}
          />
        }
      />
    );
  }

  const footer = (
    <>
      {form.errorMessage !== null && <Notice tone="no" message={form.errorMessage} />}
      <Button label="Save reply" onPress={form.saveReply} isLoading={form.isSaving} disabled={!form.canSave} />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`${getFirstName(guest.name)}’s reply`}
      subtitle="They can still change it from their link"
      hasUnsavedChanges={form.isEdited}
      footer={footer}
    >
      <View role="radiogroup" aria-label="Answer" style={styles.answers}>
        {REPLY_STATUSES.map((answer) => (
          <Chip
            key={answer}
            label={STATUS_LABELS[answer]}
            icon={STATUS_STYLES[answer].icon}
            isSelected={answer === status}
            onPress={() => changeValues({ status: answer })}
            style={styles.answer}
          />
        ))}
      </View>
      {status !== 'no' && (
        <View style={styles.party}>
          <Row
            title="Party size"
            subtitle={`Including ${getFirstName(guest.name)}`}
            trailing={
              <Stepper
                label="party size"
                value={partySize}
                max={limits.partySize}
                onChange={(size) => changeValues({ partySize: size })}
              />
            }
          />
          {visibleNames.map((name, index) => (
            <TextField
              key={index}
              label={`Name of guest ${index + 1}`}
              placeholder={`Guest ${index + 1} (optional)`}
              isLabelHidden
              autoCapitalize="words"
              maxLength={limits.nameLength}
              value={name}
              onChangeText={(text) => changeCompanionName(index, text)}
            />
          ))}
        </View>
      )}
      {status === 'yes' && dishes.length > 0 && (
        <View>
          <SectionLabel label="Bringing" />
          {dishes.map(renderDish)}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: spacing.sm },
  answer: { flex: 1, minHeight: sizes.field, paddingHorizontal: spacing.sm },
  party: { gap: spacing.sm },
});
