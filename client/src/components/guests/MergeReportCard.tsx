import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/spacing';
import { combineNames } from '@/lib/guests/combineNames';
import { formatCount } from '@/lib/text';
import { clearMergeReports, mergeReportStore, removeMergeReport, type MergeReport } from '@/store/mergeReports';
import { updatePerson, type PeopleTarget, type StoredPerson } from '@/store/people';

import { MergeRow, SHARED_FIELD_LABELS } from './MergeRow';

const MAX_VISIBLE_COUNT = 3;

interface MergeReportCardProps {
  target: PeopleTarget;
  people: readonly StoredPerson[];
}

/** Lists the latest merges, those with a name to decide on first. */
export function MergeReportCard({ target, people }: MergeReportCardProps): ReactElement | null {
  const reports = mergeReportStore.useRecords((records) => records[target.id]);
  if (!reports?.length) return null;

  const peopleById = new Map(people.map((person) => [person.id, person]));
  const rows = reports
    .flatMap((report) => {
      const kept = peopleById.get(report.kept.id);
      return kept ? [{ report, kept, hasOtherName: combineNames(kept.name, report.duplicate.name) !== null }] : [];
    })
    .sort((first, second) => Number(second.hasOtherName) - Number(first.hasOtherName));
  if (rows.length === 0) return null;

  function renamePerson(report: MergeReport, name: string): void {
    updatePerson(target, report.kept.id, { name });
    removeMergeReport(target.id, report);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="smallStrong" style={styles.title}>
          {formatCount(rows.length, 'duplicate')} merged
        </Text>
        <TextLink
          label="Dismiss"
          accessibilityLabel="Dismiss merges"
          isMuted
          onPress={() => clearMergeReports(target.id)}
        />
      </View>
      {rows.slice(0, MAX_VISIBLE_COUNT).map(({ report, kept, hasOtherName }) => (
        <MergeRow
          key={report.duplicate.id}
          kept={kept}
          duplicate={report.duplicate}
          description={
            hasOtherName
              ? `Shares ${SHARED_FIELD_LABELS[report.matchedField]} with ${report.duplicate.name}`
              : 'Added twice, kept once'
          }
          onRename={(name) => renamePerson(report, name)}
        />
      ))}
      {rows.length > MAX_VISIBLE_COUNT && (
        <Text variant="small" color="textSecondary" style={styles.remainder}>
          And {(rows.length - MAX_VISIBLE_COUNT).toLocaleString('en-US')} more
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  remainder: { paddingBottom: spacing.md },
});
