import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';

import type { Guest } from '@/api/types';
import { EventToggle } from '@/components/editor/EventToggle';
import { EventFlowHeader } from '@/components/invitation/EventFlowHeader';
import { SaveToListSheet } from '@/components/lists/SaveToListSheet';
import { SyncProblemNotice } from '@/components/sync/SyncProblemNotice';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Card } from '@/components/ui/Card';
import { ErrorView } from '@/components/ui/ErrorView';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { limits } from '@/constants/limits';
import { useAccount } from '@/hooks/account/useAccount';
import { useEventMetadata, useEventSelector } from '@/hooks/events/useEvent';
import { ensureWithinPlan } from '@/hooks/guests/freeGuestLimit';
import { useCarriedNotes } from '@/hooks/guests/useCarriedNotes';
import { useGuests } from '@/hooks/guests/useGuests';
import { openEventScreen } from '@/hooks/navigation';
import { useSheetValue } from '@/hooks/ui/useSheetValue';
import { requestUnlock } from '@/hooks/unlock/requestUnlock';
import { exceedsGuestLimit } from '@/lib/plan';
import { formatCount } from '@/lib/text';
import { guestsStore } from '@/store/guests';
import type { PeopleTarget } from '@/store/people';
import { refreshEvent } from '@/sync/syncLoop';

import { CarriedNotesCard } from './CarriedNotesCard';
import { PeopleEditor } from './PeopleEditor';
import { TargetScreen } from './TargetScreen';

export function GuestsScreen({ target }: { target: PeopleTarget }): ReactElement {
  const eventId = target.id;
  const { guests, loadState } = useGuests(eventId);
  const isUnlocked = useAccount()?.unlocked ?? false;
  const hasGroupLink = useEventSelector(eventId, ({ groupLinkEnabled }) => groupLinkEnabled);
  // Once links are issued, the setting changes only through the editor's "Save changes".
  const hasLinks = useEventMetadata(eventId, (metadata) => Boolean(metadata?.linksIssuedAt));
  const carriedNotes = useCarriedNotes(eventId, guests);
  const [isReviewRequested, setIsReviewRequested] = useState(false);
  const saveSheet = useSheetValue<Guest[]>();

  const header = <EventFlowHeader eventId={eventId} step="guests" />;
  if (loadState !== 'ready') {
    return (
      <TargetScreen target={target} header={header}>
        {loadState === 'loading' ? (
          <SkeletonRows label="Loading guests" count={6} />
        ) : (
          <ErrorView
            title="The guests didn’t load"
            message="They aren’t on this device yet. Check your connection and try again."
            onRetry={() => void refreshEvent(eventId)}
          />
        )}
      </TargetScreen>
    );
  }

  async function openSendScreen(): Promise<void> {
    if (await ensureWithinPlan(eventId)) openEventScreen(eventId, 'send');
  }

  const hasCarriedNotes = carriedNotes.guests.length > 0;
  const isReviewingNotes = isReviewRequested && hasCarriedNotes;
  const heading = (
    <>
      <Text role="heading" variant="display">
        Who’s invited?
      </Text>
      <SyncProblemNotice store={guestsStore} id={eventId} />
      {!isUnlocked && exceedsGuestLimit(guests.length, isUnlocked) && (
        <Notice
          tone="maybe"
          message={`A free event holds ${limits.freeGuestCount} guests, and this one has ${guests.length}.`}
          action={{ label: 'See options', onPress: () => void ensureWithinPlan(eventId) }}
        />
      )}
      {hasCarriedNotes && (
        <CarriedNotesCard
          notes={carriedNotes}
          isReviewing={isReviewingNotes}
          onReview={() => setIsReviewRequested(true)}
        />
      )}
    </>
  );

  return (
    <TargetScreen
      target={target}
      header={header}
      isScrollable={false}
      footer={
        <ButtonPair
          secondary={{
            label: 'Save list',
            icon: BookmarkPlus,
            disabled: guests.length === 0,
            onPress: () => saveSheet.open(guests),
          }}
          primary={{
            label: 'Send',
            trailingIcon: ArrowRight,
            disabled: guests.length === 0 && !hasGroupLink,
            onPress: openSendScreen,
          }}
        />
      }
    >
      <PeopleEditor
        target={target}
        people={isReviewingNotes ? carriedNotes.guests : guests}
        isCompact={isReviewingNotes}
        heading={heading}
        countLabel={
          isUnlocked ? formatCount(guests.length, 'guest') : `${guests.length} of ${limits.freeGuestCount} guests`
        }
        countDetail={
          !isUnlocked && (
            <TextLink prefix="Free plan ·" label="Unlock All" onPress={() => void requestUnlock({ kind: 'general' })} />
          )
        }
        emptyMessage={
          hasGroupLink
            ? 'Go on to Send to share your link. Add people here to give them their own.'
            : 'Everyone you add gets their own link, and needs no app or account to reply.'
        }
        emptyAction={
          !hasLinks && (
            <Card hasRows>
              <EventToggle
                eventId={eventId}
                name="groupLinkEnabled"
                icon={Link}
                title="Or share one link"
                subtitle="Guests add their own names"
              />
            </Card>
          )
        }
      />
      {saveSheet.value && (
        <SaveToListSheet
          key={saveSheet.key}
          guests={saveSheet.value}
          isOpen={saveSheet.isOpen}
          onClose={saveSheet.close}
        />
      )}
    </TargetScreen>
  );
}
