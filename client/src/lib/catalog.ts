import { occasions, type Design, type Occasion, type OccasionGroup } from '@festoon/scenes/catalog';

import { countDaysBetween } from './dates/wallClock';
import { normalizeSearchText } from './search';

const FALLBACK_OCCASION_ID = 'birthday';
const UPCOMING_OCCASION_COUNT = 6;
/** An occasion in season ranks like a holiday this many days away. */
const IN_SEASON_DAY_COUNT = 14;

/** Holidays come last, since "Coming up" already shows the next ones. */
const GROUP_RANKS: Record<OccasionGroup, number> = { milestone: 0, 'get-together': 1, holiday: 2 };

const listedOccasions = [...occasions].sort((first, second) => GROUP_RANKS[first.group] - GROUP_RANKS[second.group]);
const occasionsById = new Map(occasions.map((occasion) => [occasion.id, occasion]));
const designsById = new Map(occasions.flatMap(({ designs }) => designs.map((design) => [design.id, design])));

export function findOccasion(occasionId: string): Occasion | undefined {
  return occasionsById.get(occasionId);
}

/** An event made by a newer app version may name an occasion that this one lacks; it is shown as the fallback. */
export function getOccasion(occasionId: string): Occasion {
  const occasion = findOccasion(occasionId) ?? findOccasion(FALLBACK_OCCASION_ID);
  if (!occasion) throw new Error(`The catalog has no occasion with id=${FALLBACK_OCCASION_ID}`);
  return occasion;
}

export function getCoverDesign(occasion: Occasion): Design {
  const [design] = occasion.designs;
  if (!design) throw new Error(`The occasion with id=${occasion.id} has no designs`);
  return design;
}

export function getSuggestedTitle(occasion: Occasion): string {
  return occasion.suggestedTitles[0] ?? occasion.name;
}

/** An unknown `designId` gives the cover design of `occasionId`, or of the fallback occasion. */
export function getDesign(designId: string, occasionId: string = FALLBACK_OCCASION_ID): Design {
  return designsById.get(designId) ?? getCoverDesign(getOccasion(occasionId));
}

export interface UpcomingOccasion {
  occasion: Occasion;
  /** The next day on which it is celebrated; null for an undated occasion that is in season. */
  day: string | null;
}

function isInSeason({ season }: Occasion, today: string): boolean {
  if (season === null) return false;
  const countMonthsFromStart = (month: number): number => (month - season.startMonth + 12) % 12;
  return countMonthsFromStart(Number(today.slice(5, 7))) <= countMonthsFromStart(season.endMonth);
}

/** Returns the occasions for "Coming up" on the YYYY-MM-DD day `today`, soonest first. */
export function getUpcomingOccasions(today: string): UpcomingOccasion[] {
  const countDaysUntil = ({ day }: UpcomingOccasion): number =>
    day === null ? IN_SEASON_DAY_COUNT : countDaysBetween(today, day);
  return occasions
    .map((occasion) => ({ occasion, day: occasion.dates.find((day) => day >= today) ?? null }))
    .filter(({ occasion, day }) => day !== null || isInSeason(occasion, today))
    .sort((first, second) => countDaysUntil(first) - countDaysUntil(second))
    .slice(0, UPCOMING_OCCASION_COUNT);
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text.replace(/[.-]/g, ' ')).split(' ');
}

/** Returns the occasions that match every word of `query`: matches by name first, then matches by keyword. */
export function searchOccasions(query: string): Occasion[] {
  const queryWords = splitWords(query);
  const matchesQuery = (text: string): boolean => {
    const words = splitWords(text);
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  };
  const nameMatches = listedOccasions.filter(({ name }) => matchesQuery(name));
  const keywordMatches = listedOccasions.filter(({ name, keywords }) => matchesQuery([name, ...keywords].join(' ')));
  return [...new Set([...nameMatches, ...keywordMatches])];
}
