import { unparse } from 'papaparse';

import type { Replies } from '@/api/types';
import { formatPhone, type Region } from '@/lib/guests/phone';

import { hasReplied, listClaimedDishNames, STATUS_LABELS } from './replyText';

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that continues on a second line. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;
const COLUMNS = ['Name', 'Phone', 'Email', 'Answer', 'Party size', 'Companions', 'Dishes', 'Note'];

export function createRepliesCsv({ guests, dishes }: Replies, region: Region): string {
  const rows = guests.map((guest) => [
    guest.name,
    guest.phone === null ? '' : formatPhone(guest.phone, region),
    guest.email ?? '',
    STATUS_LABELS[guest.status],
    hasReplied(guest) && guest.status !== 'no' ? guest.partySize : '',
    guest.companionNames.join(', '),
    listClaimedDishNames(guest, dishes).join(', '),
    guest.noteToHost,
  ]);
  return BYTE_ORDER_MARK + unparse({ fields: COLUMNS, data: rows }, { escapeFormulae: FORMULA_START });
}

export function getCsvFileName(eventTitle: string): string {
  const words = eventTitle.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${Array.from([...words, 'guests'].join('-'))
    .slice(0, 50)
    .join('')}.csv`;
}
