import { normalizeSearchText } from '@/lib/search';

/** Most names match this and need only lower-casing. */
const PLAIN_WORDS = /^[a-z]{2,}(?: [a-z]{2,})*$/i;

function createVocabulary(commaSeparatedTerms: string): ReadonlySet<string> {
  return new Set(commaSeparatedTerms.split(',').map(normalizeTerm));
}

/** Reduces a header or a label to lower-case words without accents, digits or punctuation. */
export function normalizeTerm(text: string): string {
  if (text === '' || PLAIN_WORDS.test(text)) return text.toLowerCase();
  const searchText = normalizeSearchText(text);
  if (PLAIN_WORDS.test(searchText)) return searchText;
  return searchText
    .replace(/([a-z])\(s\)/g, '$1')
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .replace(/\be (mail|post)/g, 'e$1')
    .trim();
}

export const FULL_NAME_TERMS = createVocabulary(`
  name, names, full name, fullname, display name, displayname, contact name, guest, guests, guest name, guestname,
  your name, invitee, attendee, person, people, who, member, participant, recipient, friend, nombre, nombre completo,
  nombre y apellidos, invitado, invitados, nom, nom complet, nom et prénom, invité, nome, nome completo, nome e cognome,
  convidado, naam, gast, navn, namn, nimi, név, jméno, nume, nama, imię i nazwisko, ad soyad, adı soyadı, isim, họ tên,
  họ và tên, имя, фио, ім'я, όνομα, 姓名, 名字, 名前, お名前, 氏名, 이름, 성명, الاسم, اسم, نام, שם, שם מלא, नाम, ชื่อ`);

export const FIRST_NAME_TERMS = createVocabulary(`
  first, first name, firstname, fname, given name, givenname, forename, prénom, vorname, voornaam, förnamn, fornavn,
  etunimi, imię, ad, adı, primeiro nome, 名, الاسم الأول, שם פרטי`);

export const MIDDLE_NAME_TERMS = createVocabulary('middle, middle name, middlename, additional name, tussenvoegsel');

export const LAST_NAME_TERMS = createVocabulary(`
  last, last name, lastname, lname, surname, family name, familyname, apellido, apellidos, nom de famille, nachname,
  familienname, cognome, sobrenome, apelido, achternaam, efternamn, etternavn, efternavn, sukunimi, nazwisko, příjmení,
  soyad, soyadı, фамилия, прізвище, επώνυμο, 姓, اسم العائلة, שם משפחה`);

export const MOBILE_TERMS = createVocabulary(`
  mobile, mob, cell, cellphone, cellular, mobilephone, iphone, whatsapp, zap, sms, móvil, celular, portable, cellulare, handy,
  handynummer, mobil, mobilnummer, mobiltelefon, mobiel, gsm, telemóvel, komórka, cep, мобильный, κινητό, 手机, 手机号,
  手机号码, 手機, 携帯, 携帯電話, 携帯番号, 휴대폰, 핸드폰, جوال, الجوال, موبایل, נייד, मोबाइल`);

export const PHONE_TERMS = createVocabulary(`
  phone, phones, phonenumber, telephone, tel, ph, landline, teléfono, tlf, telefon, telefone, telefoon, telefoonnummer,
  telefonnummer, rufnummer, telefonu, puhelin, telepon, thoại, телефон, телефона, тел, τηλέφωνο, 电话, 电话号码, 联系电话,
  電話, 電話番号, 전화, 전화번호, 연락처, هاتف, الهاتف, تلفن, טלפון, फोन, फ़ोन, โทรศัพท์`);

export const EMAIL_TERMS = createVocabulary(`
  email, emails, mail, emailaddress, emailadres, emailadresse, mailadresse, correo, courriel, mél, epost, epostadress,
  eposta, sähköposti, почта, пошта, 邮箱, 电子邮件, 电子邮箱, 電子郵件, メール, メールアドレス, 이메일, البريد, ایمیل, אימייל,
  מייל, ईमेल, อีเมล`);

/** Headers that name a phone or email column only when they stand alone ("Number", but not "Number of guests"). */
export const GENERIC_CONTACT_TERMS = createVocabulary(`
  contact, contact info, contact information, contact details, contact number, contact no, number, contacto, contato,
  contatto, kontakt, número, nummer`);

/** Words that qualify a label ("Home phone") and can also be part of a name. */
export const QUALIFIER_TERMS = createVocabulary(
  'home, work, office, business, main, other, personal, number, no, address',
);

/** Words in the header of a column that holds someone else's details, or that describes another column. */
export const EXCLUDED_COLUMN_TERMS = createVocabulary(`
  fax, pager, telex, assistant, assistants, managers, emergency, spouse, partner, organization, company, phonetic, yomi,
  prefix, suffix, display, file, event, user, plus`);

export const DETAIL_LABEL_TERMS = createVocabulary(`
  address, note, notes, company, organization, birthday, fax, website, diet, dietary, allergies, rsvp, subject, date, time,
  sent, mailed by, signed by, security, importance, betreff, gesendet, datum, objet, envoyé, asunto, assunto`);

/** Values of the columns that stand beside a name in a guest list: a group, a relation, a reply or a meal. */
const CATEGORY_TERMS = createVocabulary(`
  family, friend, friends, work, coworker, coworkers, colleague, colleagues, neighbor, neighbors, neighbour, neighbours,
  school, college, church, bride, brides, groom, grooms, side, cousin, aunt, uncle, sister, brother, adult, child, kid,
  vip, invited, confirmed, attending, coming, going, not, declined, accepted, pending, yes, no, maybe, vegan, vegetarian,
  veg, chicken, beef, fish, familie, freunde, arbeit, ja, nein, famille, amis, travail, oui, non, familia, amigos,
  trabajo, trabalho`);

export const TITLE_TERMS = createVocabulary(`
  guests, guestlist, list, invitees, invites, attendees, contacts, exported, invitados, invités, gäste, gästeliste, liste,
  lista, convidados`);

/** Cell values that answer a question or stand for an empty cell. */
export const FILLER_TERMS = createVocabulary(`
  yes, no, maybe, true, false, x, n a, none, null, nan, tbd, tbc, unknown, missing, and, or, at`);

/** Labels and fillers that are also people's names. */
const NAME_LIKE_TERMS = createVocabulary('mel, handy, cep, mob, zap, nan, or');

/** Tells whether `word` is capitalized as a name and can be one, although the vocabularies above have it. */
export function isNameLikeWord(word: string): boolean {
  return /^[A-Z][a-z]+$/.test(word) && NAME_LIKE_TERMS.has(word.toLowerCase());
}

export function containsTerm(term: string, vocabulary: ReadonlySet<string>): boolean {
  return term.split(' ').some((word) => vocabulary.has(word));
}

/** Tells whether `text` has only category words: "Family", "Bride's side", but not "The Park Family". */
export function isCategory(text: string): boolean {
  return normalizeTerm(text)
    .split(' ')
    .every((word) => CATEGORY_TERMS.has(word));
}

export function isContactLabelWord(word: string): boolean {
  return MOBILE_TERMS.has(word) || PHONE_TERMS.has(word) || EMAIL_TERMS.has(word);
}
