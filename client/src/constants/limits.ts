/** Text lengths are in Unicode code points, as the server counts them. */
export const limits = {
  titleLength: 120,
  placeLength: 300,
  nameLength: 100,
  messageLength: 1000,
  noteLength: 300,
  dishNameLength: 60,
  dishCount: 100,
  dishQuantity: 20,
  partySize: 20,
  guestCount: 2000,
  listCount: 200,
  pastedTextLength: 2_000_000,
  sendMessageLength: 400,
  groupTextRecipientCount: 10,
  freeGuestCount: 3,
  photoCount: 6,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  magicCodeLength: 6,
} as const;

/** Shorter lists of people fit on a screen, and get no search field. */
export const MIN_SEARCHABLE_COUNT = 8;
