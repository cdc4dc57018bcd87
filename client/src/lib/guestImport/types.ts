import type { ContactField } from '@/lib/guests/person';
import type { PersonError, PersonErrorReason, PersonInput } from '@/lib/guests/validatePerson';

export interface SourceLine {
  text: string;
  /** One-based position in the pasted text. */
  lineNumber: number;
}

/** A phone or an email as it was written, valid or not. */
export interface RawContact {
  field: ContactField;
  value: string;
  isMobile: boolean;
}

/** One person's text before validation. */
export interface RawEntry extends SourceLine {
  name: string;
  contacts: RawContact[];
}

export interface ReadResult {
  entries: RawEntry[];
  /** Titles, column headers and labelled details, which name no guest. */
  ignoredLines: SourceLine[];
}

export interface ParsedGuest {
  name: string;
  phone?: string;
  email?: string;
}

export interface InvalidEntry extends SourceLine {
  reason: PersonErrorReason;
  /** The fields as far as they could be read, for the host to correct. */
  input: PersonInput;
  errors: PersonError[];
}

export interface ParsedMerge {
  kept: ParsedGuest;
  duplicate: ParsedGuest;
  matchedField: ContactField;
  keptLineNumber: number;
  duplicateLineNumber: number;
}

export interface ParseResult {
  guests: ParsedGuest[];
  invalidEntries: InvalidEntry[];
  merges: ParsedMerge[];
  ignoredLines: SourceLine[];
  /** Set when the text was refused as a whole; the other fields are then empty. */
  exceededLimit: 'text_size' | 'guest_count' | null;
}
