import { foldText, type OrderInput } from '@paraphe/schema';

/** Legal forms that may precede or follow the name, and conjunctions that stand for "&". */
const IGNORED_WORDS = new Set(
  `sa sas sasu sarl sarlu eurl snc sci scop selarl selas earl gaec gie sprl bvba
   gmbh mbh kgaa ohg ltd ltda limited plc llc llp inc incorporated corp corporation
   srl lda aps oyj uab sro kft zrt spzoo pty pte and et und`.split(/\s+/),
);

/** Legal forms that read as initials or as a noun in first position: "AG Conseil", "Spa Alpin". */
const IGNORED_SUFFIXES = new Set(
  'ab ag as asa bv cie co kg lp nv oy sca scs se sl spa ug'.split(' '),
);

function splitName(name: string): string[] {
  return foldText(name)
    .replace(/['’ʼ`\p{Cf}]/gu, '')
    .replace(/(?<![\p{L}\p{N}]{2})\./gu, '') // "S.A.R.L."
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/(?<=(?:^| )\p{L}) (?=\p{L}(?: |$))/gu, '') // "S. A.", "A/S"
    .replace(/\b(?:sa rl|sp z oo|sp zoo)\b/g, legalForm => legalForm.replaceAll(' ', ''))
    .trim()
    .split(' ');
}

/** Equal for names that differ only by case, accents, punctuation or legal form. */
export function getNameKey(name: string): string {
  const words = splitName(name);
  const significantWords = words.filter(
    (word, index) => !IGNORED_WORDS.has(word) && !(index > 0 && IGNORED_SUFFIXES.has(word)),
  );
  // A name made of legal forms alone ("SAS AB") or of symbols must not match every other such name.
  return significantWords.join('') || words[0] || name;
}

export type PaymentIdentity = Pick<
  OrderInput,
  'beneficiaryIban' | 'amount' | 'currency' | 'reference'
>;

/** Equal for orders with the same IBAN, amount, currency and reference ("F-2093" is "f 2093"). */
export function getDuplicateKey(payment: PaymentIdentity): string {
  const referenceParts = foldText(payment.reference).match(/\p{L}+|\p{N}+/gu) ?? [];
  return [payment.beneficiaryIban, payment.amount, payment.currency, ...referenceParts].join(' ');
}
