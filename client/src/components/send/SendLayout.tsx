import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '@/components/ui/EdgeFade';
import { TextLink } from '@/components/ui/TextLink';
import { sizes, spacing } from '@/constants/spacing';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import { getVisibleRange, type Recipient } from '@/lib/send/recipients';
import type { QueueKey } from '@/store/sendQueues';

import { SendFrame } from './SendFrame';

interface SendLayoutProps {
  queueKey: QueueKey;
  summary: ReactNode;
  groupLinkCard: ReactNode;
  footer: ReactNode;
  recipients: Recipient[];
  currentIndex: number;
  /** The rows that a single column shows until it is expanded. */
  collapsedRowCount: number;
  renderRecipient: ListRenderItem<Recipient>;
}

const getRecipientKey = ({ id }: Recipient): string => id;

/** Shows only the rows around the current guest until asked, so that the message and the group link stay in view. */
function SingleColumn(props: SendLayoutProps): ReactElement {
  const { queueKey, summary, groupLinkCard, footer, recipients, currentIndex, collapsedRowCount, renderRecipient } =
    props;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = recipients.length > collapsedRowCount;

  return (
    <SendFrame queueKey={queueKey} isScrollable={false} footer={footer}>
      <FlashList
        data={isExpanded ? recipients : getVisibleRange(recipients, currentIndex, collapsedRowCount)}
        keyExtractor={getRecipientKey}
        renderItem={renderRecipient}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={<View style={styles.summary}>{summary}</View>}
        ListFooterComponent={
          <View style={!isCollapsible && styles.spacedCard}>
            {isCollapsible && (
              <TextLink
                label={isExpanded ? 'Show fewer' : `Show all ${recipients.length.toLocaleString('en-US')} guests`}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
            {groupLinkCard}
          </View>
        }
      />
    </SendFrame>
  );
}

function RecipientColumn({ footer, recipients, currentIndex, renderRecipient }: SendLayoutProps): ReactElement {
  const listRef = useRef<FlashListRef<Recipient>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const bottomMargin = useBottomMargin();

  useEffect(() => {
    if (!isListLoaded || currentIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated: true });
  }, [isListLoaded, currentIndex]);

  return (
    <View style={styles.column}>
      <View style={styles.column}>
        <FlashList
          ref={listRef}
          data={recipients}
          keyExtractor={getRecipientKey}
          renderItem={renderRecipient}
          onLoad={() => setIsListLoaded(true)}
          contentContainerStyle={styles.listContent}
        />
        <EdgeFade edge="bottom" />
      </View>
      <View style={[styles.columnFooter, { paddingBottom: bottomMargin }]}>{footer}</View>
    </View>
  );
}

export function SendLayout(props: SendLayoutProps): ReactElement {
  const { queueKey, summary, groupLinkCard } = props;
  const { mode } = useLayoutMode();
  const insets = useSafeAreaInsets();
  if (mode !== 'tablet' && mode !== 'book') return <SingleColumn {...props} />;

  const summaryColumn = (
    <ScrollView style={styles.column} contentContainerStyle={[styles.listContent, styles.summary]}>
      {summary}
      {groupLinkCard}
    </ScrollView>
  );
  if (mode === 'book') {
    const aside = (
      <View style={[styles.aside, { paddingTop: insets.top }]}>
        <RecipientColumn {...props} />
      </View>
    );
    return (
      <SendFrame queueKey={queueKey} isScrollable={false} aside={aside}>
        {summaryColumn}
      </SendFrame>
    );
  }
  return (
    <SendFrame queueKey={queueKey} isScrollable={false} maxWidth={sizes.gridMaxWidth} contentStyle={styles.columns}>
      {summaryColumn}
      <RecipientColumn {...props} />
    </SendFrame>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  summary: { gap: spacing.md, paddingBottom: spacing.md },
  spacedCard: { paddingTop: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  aside: { position: 'absolute', inset: 0 },
  columnFooter: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
