import type { Occasion } from '@festoon/scenes/catalog';

import { getDeviceServices } from '@/device/services';
import { useEventFields } from '@/hooks/events/useEvent';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useNow } from '@/hooks/ui/useNow';
import { getCoverDesign, getSuggestedTitle } from '@/lib/catalog';
import { getQuickPicks } from '@/lib/dates/quickPicks';
import { toInstant } from '@/lib/dates/wallClock';
import { getDesignChanges } from '@/lib/editor/designChange';
import { getEventTitle } from '@/lib/events/eventText';

interface DesignSample {
  title: string;
  line: string;
  initialIndex: number;
}

/** The text on the design picker's cards: the event's own when it is being restyled, or else a suggestion. */
export function useDesignSample(occasion: Occasion, eventId: string | undefined): DesignSample {
  const { formatCardLine } = useDateFormat();
  const now = useNow();
  const event = useEventFields(eventId ?? '');

  if (event) {
    return {
      title: getEventTitle(getDesignChanges(event, getCoverDesign(occasion))),
      line: event.startAt === null ? '' : formatCardLine(event.startAt, event.timezone),
      initialIndex: Math.max(
        0,
        occasion.designs.findIndex(({ id }) => id === event.designId),
      ),
    };
  }

  const { timeZone } = getDeviceServices().locale;
  const picks = getQuickPicks(occasion, timeZone, now);
  const samplePick = picks.find(({ label }) => label === occasion.name) ?? picks.at(-1);
  return {
    title: getSuggestedTitle(occasion),
    line: samplePick ? formatCardLine(toInstant(samplePick.start, timeZone), timeZone) : '',
    initialIndex: 0,
  };
}
