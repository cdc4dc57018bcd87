import type { DeviceContact } from '@/device/contacts';

type ContactFields = Omit<DeviceContact, 'id'>;

/** The irregular entries of a real address book: mixed formats, several numbers, and missing fields. */
const IRREGULAR_CONTACTS: ContactFields[] = [
  { name: 'Ann Whitaker', phones: ['(202) 555-0114'], emails: ['ann@example.com'] },
  { name: 'Bo Lindqvist', phones: [], emails: ['Bo@Example.com'] },
  { name: 'Rosa Ruiz', phones: ['+1 202-555-0127', '202.555.0128'], emails: [] },
  { name: 'Dev Kapoor', phones: ['2025550163'], emails: ['dev@example.com', 'dev.kapoor@example.com'] },
  { name: 'Zoë O’Connor', phones: ['\u202a+1 (202) 555\u20110141\u202c'], emails: [] },
  { name: 'José Álvarez', phones: ['1 202 555 0152'], emails: [] },
  { name: '李明', phones: ['+12025550171'], emails: [] },
  { name: 'ليلى حداد', phones: [], emails: ['layla@example.com'] },
  { name: 'Maximiliana Featherstonehaugh-Cholmondeley', phones: ['202-555-0188'], emails: [] },
  { name: '', phones: ['202-555-0199'], emails: [] },
  { name: 'Voicemail', phones: ['*86'], emails: [] },
  { name: 'Grandpa Joe', phones: [], emails: [] },
];

const GIVEN_NAMES = 'Amara Caleb Elena Farid Grace Hana Isha Jonah Keira Lena Meera Nico Owen Theo Uma Wes'.split(' ');
const FAMILY_NAMES = 'Baker Chen Diaz Evans Fischer Gupta Haddad Ito Jensen Novak Okafor Petrov Silva'.split(' ');
const FICTIONAL_NUMBERS_PER_AREA_CODE = 100;
const FIRST_AREA_CODE = 301;

function createRegularContact(index: number): ContactFields {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
  const familyName = FAMILY_NAMES[index % FAMILY_NAMES.length];
  const areaCode = FIRST_AREA_CODE + Math.floor(index / FICTIONAL_NUMBERS_PER_AREA_CODE);
  const lineNumber = String(index % FICTIONAL_NUMBERS_PER_AREA_CODE).padStart(2, '0');
  return {
    name: `${givenName} ${familyName}`,
    phones: [`(${areaCode}) 555-01${lineNumber}`],
    emails: index % 3 === 0 ? [`${givenName}${index}@example.com`.toLowerCase()] : [],
  };
}

export function createSampleContacts(contactCount: number): DeviceContact[] {
  return Array.from({ length: contactCount }, (_, index) => ({
    id: `contact-${index}`,
    ...(IRREGULAR_CONTACTS[index] ?? createRegularContact(index)),
  }));
}
