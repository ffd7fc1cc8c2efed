import { parsePhone } from './phoneNumbers';

const WEB_ADDRESS = String.raw`(?:https?://|www\.)\S*[^\s.,;:!?)"'।]`;
// Ten digits in at most three groups, after an optional country code or trunk prefix.
const PHONE_NUMBER =
  String.raw`(?:\+91[ -]?)?(?:D{5,6}[ -]?D{5}|D{3,4}[ -]D{3,4}[ -]?D{4})D*`.replaceAll(
    'D',
    '[0-9०-९]',
  );
const LINK_PATTERN = new RegExp(`(${WEB_ADDRESS}|${PHONE_NUMBER})`, 'i');

function getLinkUrl(text) {
  if (/^www/i.test(text)) return `https://${text}`;
  // Android matches the scheme case-sensitively.
  if (/^http/i.test(text)) return text.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  const phone = parsePhone(text);
  return phone ? `tel:+91${phone}` : undefined;
}

/** Splits `text` into `{text, url}` segments; `url` is set for web addresses and phone numbers. */
export function splitLinks(text) {
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({ text: segment, url: index % 2 ? getLinkUrl(segment) : undefined }));
}
