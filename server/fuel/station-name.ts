const MAX_NAME_LENGTH = 60;

/** A space stands for any run of spaces, dots and commas, or none: "S A" matches "S.A" and "SA". */
const LEGAL_FORMS = [
  'S A( P I| B| S)?( (DE )?C V)?',
  'S (C |(DE )?P R )?(DE )?R [LI]( DE C V)?',
  'S C( L)?',
  'SOCIEDAD (AN[OÓ]NIMA|COOPERATIVA|DE RESPONSABILIDAD|DE PRODUCCI[OÓ]N)',
];
const LEGAL_SUFFIX_PATTERN = new RegExp(
  `[., ](${LEGAL_FORMS.join('|').replace(/ /g, '[., ]*')})([., ].*)?$`,
  'i',
);
const WORD_PATTERN = /[\p{L}\d'´]+/gu;
const PARTICLE_PATTERN = /^(de|del|y|e|en|al)$/;
/** Roman numerals, and words without a vowel (BP, YPF) other than common abbreviations. */
const UPPER_CASE_WORD_PATTERN = /^(x{0,3}(ix|iv|v?i{0,3})|(?!(km|bv|bvd|blvd|dr|sr)$)[^aeiouáéíóúü]+)$/;

/** "SERVICIO DEL NORTE, S.A. DE C.V." becomes "Servicio del Norte". */
export function formatCompanyName(legalName: string): string {
  return formatProperName(normalizeText(legalName).replace(LEGAL_SUFFIX_PATTERN, ''));
}

/** Title case, without stray punctuation at the end. */
export function formatProperName(text: string): string {
  return normalizeText(text)
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[ ,|-]+$/, '')
    .toLowerCase()
    .replace(WORD_PATTERN, capitalizeWord)
    .replace(/ de (La|Las|Los) /g, (particles) => particles.toLowerCase());
}

function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{C}"]+/gu, ' ')
    .trim();
}

function capitalizeWord(word: string, offset: number, text: string): string {
  const isInitial = text[offset + word.length] === '.';
  if (offset > 0 && !isInitial && PARTICLE_PATTERN.test(word)) return word;
  if (UPPER_CASE_WORD_PATTERN.test(word)) return word.toUpperCase();
  return word.charAt(0).toUpperCase() + word.slice(1);
}
