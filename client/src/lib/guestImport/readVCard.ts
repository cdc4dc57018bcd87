import { normalizeName } from '@/lib/guests/normalizeText';

import type { RawContact, RawEntry, SourceLine } from './types';

const PROPERTY = /^(?:\w+\.)?(FN|N|ORG|TEL|EMAIL)((?:;[^:]*)?):(.*)$/i;

interface VCardProperty {
  name: string;
  parameters: string;
  value: string;
}

/** Android writes names with accents as quoted-printable UTF-8. */
function decodeQuotedPrintable(value: string): string {
  return value.replace(/(?:=[\dA-F]{2})+/gi, (escapes) =>
    new TextDecoder().decode(Uint8Array.from(escapes.slice(1).split('='), (hex) => parseInt(hex, 16))),
  );
}

function parseProperties(lines: SourceLine[]): VCardProperty[] {
  const unfoldedText = lines
    .map(({ text }) => text)
    .join('\n')
    .replace(/=\n(?==)|\n[ \t](?!\s*(?:\w+\.)?[A-Z-]+[:;])/g, '');
  return unfoldedText.split('\n').flatMap((line) => {
    const [, name, parameters = '', value = ''] = PROPERTY.exec(line.trim()) ?? [];
    if (!name || value.trim() === '') return [];
    const decodedValue = /quoted-printable/i.test(parameters) ? decodeQuotedPrintable(value) : value;
    return [{ name: name.toUpperCase(), parameters, value: decodedValue }];
  });
}

function getName(properties: VCardProperty[]): string {
  const findValue = (name: string): string | undefined => properties.find((property) => property.name === name)?.value;
  const [lastName = '', firstName = '', middleName = ''] = findValue('N')?.split(/(?<!\\);/) ?? [];
  const name = findValue('FN') ?? (`${firstName} ${middleName} ${lastName}`.trim() || findValue('ORG')?.split(';')[0]);
  return normalizeName(name?.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1') ?? '');
}

/** Reads one vCard (2.1, 3.0 or 4.0), given the lines after its BEGIN. */
export function readVCard(lines: SourceLine[], lineNumber: number): RawEntry {
  const properties = parseProperties(lines);
  const name = getName(properties);
  const contacts = properties.flatMap(({ name: propertyName, parameters, value }): RawContact[] => {
    if (propertyName === 'EMAIL') return [{ field: 'email', value, isMobile: false }];
    if (propertyName !== 'TEL' || /fax|pager/i.test(parameters)) return [];
    return [{ field: 'phone', value, isMobile: /cell|iphone|mobile/i.test(parameters) }];
  });
  const text = [name, ...contacts.map(({ value }) => value)].join(' ').trim();
  return { text: text || 'BEGIN:VCARD', lineNumber, name, contacts };
}
