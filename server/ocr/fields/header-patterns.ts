/* What the lines at the top of a receipt can be. Each pattern matches `getSearchText` of a line. */

export const ENGLISH_LEGAL_FORM =
  /\b(?:(?:pt[ey]\W+)?(?:ltd|limited)|llc|llp|plc|inc|corp(?=\W*$)|s[do0]n\W*b\w\w|sdn\b\W*\w{0,3}|bhd|berhad|s\/b)\b\.?/;
export const GERMAN_LEGAL_FORM =
  /\b(?:g[a-z]bh(?: ?[&+] ?co\.? ?(?:kg|ohg))?|(?<=\w{3}.* )(?:ag|kg|ohg|gbr|ug|e\. ?k))\b\.?/;
export const KIND_OF_BUSINESS =
  /\b(?:restaurants?|cafe|bakery|hotel|shop|stores?|(?:super)?market|mart|pharmacy|hardware|stationery|supplies|services|trading|enterprises?|marketing|company|garage|apotheke|backerei|\w*markt|tankstelle|\w*handel|gasthaus)\b/;

export const REGISTRATION_NUMBER = /\d{5,}[ -]{0,2}[a-z]\b|\b(?:co|company)\W+(?:reg|no)\b/;
export const ADDRESS = new RegExp(
  [
    /\b\d{4,5}\b/,
    /^(?:no|lot|unit|level)\W*(?:\w\W?){0,2}\d|\b(?:jalan|jln)\b/,
    /(?:stra(?:ss|ß|b)e|str\.?|platz|weg|allee|damm|gasse|ring) ?\d/,
    /\d.* (?:street|st|road|rd|avenue|ave|lane|drive|dr|blvd|way|place|square)\b/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
);
export const CONTACT_OR_TAX_ID =
  /\b(?:tel|telefon|phone|fax|e-?mail|www|https?|gst|vat|ust|uid)\b|steuer-?n|\w@\w|\.(?:com|de)\b/;
export const WEB_DOMAIN =
  /(?:www ?[.,] ?|[@#]|\/\/(?!www))([a-z\d-]{3,})|([a-z\d-]{3,})(?: ?\. ?(?:com|net|de|at|ch|co)\b| (?:com|de)\/)/g;

export const GENERIC_TEXT =
  /invoice|receipt|rechnung|quittung|beleg|kassenbon|\b(?:bon|bill|tax|official|copy|kopie|duplicate|cash(?! ?&)|(?:cash)?sales?$|guest check|thanks?|danke?|wiedersehen|welcome|willkommen|table|tisch|order|date|datum|cashier|kasse|total|summe|page|seite|formerly)\b|:/;
export const NAME_PREFIX =
  /^(?:welcome to|(?:herzlich )?willkommen (?:bei|im|in)|thank(?:s| you) for (?:shopping|dining) (?:at|with)|(?:from|sold by):|(?:(?:tax )?invoice|rechnung)(?= \w[^\d:]{8,}$)) /;
export const TITLE_SUFFIX = / (?:(?:tax )?invoice|receipt|rechnung|quittung)\b/;
export const RECIPIENT_LABEL =
  /\b(?:bill(?:ed)?|sold|ship|invoice) to\b|rechnungsadresse|empfanger/;
export const ITEM_TABLE_HEADING = /\b(?:description|qty|quantity|bezeichnung|menge)\b/;
