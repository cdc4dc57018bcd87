import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { combineNames } from '@/lib/guests/combineNames';
import type { ContactField, Person } from '@/lib/guests/person';

import { PersonRow } from './PersonRow';

export const SHARED_FIELD_LABELS: Record<ContactField, string> = { phone: 'a number', email: 'an email' };

interface MergeRowProps {
  kept: Person;
  duplicate: Person;
  description: string;
  onRename: (name: string) => void;
}

export function MergeRow({ kept, duplicate, description, onRename }: MergeRowProps): ReactElement {
  const combinedName = combineNames(kept.name, duplicate.name);
  return (
    <View>
      <PersonRow
        person={kept}
        subtitle={description}
        numberOfLines={2}
        trailing={<Icon icon={Merge} color={colors.waiting} />}
      />
      {combinedName !== null && (
        <Button
          label="Use both names"
          accessibilityLabel={`Use both names: ${combinedName}`}
          variant="filled"
          size="small"
          onPress={() => onRename(combinedName)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: sizes.avatar + spacing.md, marginBottom: spacing.md },
});
