import {normalizeDigits, removeInvisibleCharacters} from '@halqa/contract';

const PHONE_NUMBER = /^(?:tel:)?(\+?[\d ()-]+)$/i;
const EMAIL_ADDRESS = /^(?:mailto:)?([^\s@/:]+@[^\s@/]+\.[^\s@/]+)$/i;
const WEB_ADDRESS =
  /^(https?:\/\/)?((?:[^\s./:@?#]+\.)+[^\s./:@?#]+(?::\d+)?(?:[/?#].*)?)$/i;
const MIN_PHONE_LENGTH = 3;

/** These characters would end the address of a Markdown link. */
function encodeDelimiters(url: string): string {
  return url.replace(
    /[ ()<>\\]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
}

/** The URL of a typed web address, email address or phone number; otherwise null. */
export function parseLinkAddress(typedAddress: string): string | null {
  const address = removeInvisibleCharacters(typedAddress).trim();
  const phoneNumber = PHONE_NUMBER.exec(normalizeDigits(address))?.[1]?.replace(
    /[ ()-]/g,
    '',
  );
  if (phoneNumber && phoneNumber.length >= MIN_PHONE_LENGTH) {
    return `tel:${phoneNumber}`;
  }
  const emailAddress = EMAIL_ADDRESS.exec(address)?.[1];
  if (emailAddress) {
    return `mailto:${encodeDelimiters(emailAddress)}`;
  }
  const [, scheme = 'https://', location] = WEB_ADDRESS.exec(address) ?? [];
  // Android matches only a lowercase scheme.
  return location ? scheme.toLowerCase() + encodeDelimiters(location) : null;
}
