import { tzOffset } from '@date-fns/tz';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { normalizeSearchText } from '@/lib/search';

export interface TimeZoneOption {
  /** The IANA identifier. */
  id: string;
  /** For example "Eastern Time". */
  name: string;
  /** For example "New York City, Brooklyn · United States". */
  description: string;
  /** Identifiers that follow the same rules, including `id`. */
  aliases: string[];
  standardOffsetMinutes: number;
  countryCode: string;
  searchText: string;
}

const DESCRIBED_CITY_COUNT = 2;

const UTC_OPTION: TimeZoneOption = {
  id: 'UTC',
  name: 'UTC',
  description: 'Coordinated Universal Time',
  aliases: ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'],
  standardOffsetMinutes: 0,
  countryCode: '',
  searchText: 'utc gmt coordinated universal time',
};

let cachedOptions: TimeZoneOption[] | undefined;

function getTimeZoneOptions(): TimeZoneOption[] {
  cachedOptions ??= [
    UTC_OPTION,
    ...rawTimeZones.map((zone) => ({
      id: zone.name,
      name: zone.alternativeName,
      description: `${zone.mainCities.slice(0, DESCRIBED_CITY_COUNT).join(', ')} · ${zone.countryName}`,
      aliases: [zone.name, ...zone.group],
      standardOffsetMinutes: zone.rawOffsetInMinutes,
      countryCode: zone.countryCode,
      searchText: normalizeSearchText(
        [zone.alternativeName, zone.countryName, zone.abbreviation, zone.dstAbbreviation, zone.mainCities, zone.group]
          .flat()
          .join(' ')
          .replace(/[/_]/g, ' '),
      ),
    })),
  ];
  return cachedOptions;
}

export function findTimeZoneOption(timeZone: string): TimeZoneOption | undefined {
  const options = getTimeZoneOptions();
  return options.find(({ id }) => id === timeZone) ?? options.find(({ aliases }) => aliases.includes(timeZone));
}

/**
 * Returns the UTC offset of `timeZone` at `timestamp`. Hermes on iOS knows only one spelling of some zones
 * (Asia/Calcutta, not Asia/Kolkata) and `tzOffset` returns NaN for the other, so the aliases are tried in turn.
 */
export function getOffsetMinutes(timeZone: string, timestamp: number): number {
  const date = new Date(timestamp);
  const offset = tzOffset(timeZone, date);
  if (!Number.isNaN(offset)) return offset;

  const option = findTimeZoneOption(timeZone) ?? UTC_OPTION;
  const aliasOffsets = option.aliases.map((alias) => tzOffset(alias, date));
  return aliasOffsets.find((aliasOffset) => !Number.isNaN(aliasOffset)) ?? option.standardOffsetMinutes;
}

/** Returns "Eastern Time" for America/New_York, and the identifier itself for a zone that the database lacks. */
export function getTimeZoneName(timeZone: string): string {
  return findTimeZoneOption(timeZone)?.name ?? timeZone.replaceAll('_', ' ');
}

/** Returns for example "GMT+5:30". */
export function formatOffset(timeZone: string, instant: string | Date): string {
  const offset = getOffsetMinutes(timeZone, new Date(instant).getTime());
  if (offset === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  return `GMT${offset > 0 ? '+' : '−'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** Returns the zones that match every word of `query`: the device's, its country's, then the rest, nearest first. */
export function searchTimeZones(query: string, deviceTimeZone: string): TimeZoneOption[] {
  const words = normalizeSearchText(query.replace(/[/_,]/g, ' ')).split(' ');
  const deviceOption = findTimeZoneOption(deviceTimeZone) ?? UTC_OPTION;
  const getRank = (option: TimeZoneOption): number => {
    if (option === deviceOption) return 0;
    return option.countryCode === deviceOption.countryCode ? 1 : 2;
  };
  const getDistance = (option: TimeZoneOption): number =>
    Math.abs(option.standardOffsetMinutes - deviceOption.standardOffsetMinutes);
  return getTimeZoneOptions()
    .filter(({ searchText }) => words.every((word) => ` ${searchText}`.includes(` ${word}`)))
    .sort((first, second) => getRank(first) - getRank(second) || getDistance(first) - getDistance(second));
}
