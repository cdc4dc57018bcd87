/** The default alphabet of 3GPP TS 23.038 with its extension table. */
const GSM7_PATTERN = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

/** One other character makes a text UCS-2, which cuts a segment from 160 characters to 70. */
export function isGsm7(text: string): boolean {
  return GSM7_PATTERN.test(text);
}
