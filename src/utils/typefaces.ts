import {type FontWeight, textStyles, type TextVariant} from './designTokens';
import type {Language} from './language';

interface Typeface {
  /** PostScript names, which are also the file names in assets/fonts. */
  families: Record<FontWeight, string>;
  /** Multiplies the font size so that scripts look equally large. */
  sizeRatio: number;
  lineHeightRatio: number;
  /** How far glyphs extend beyond the line box, in em. */
  overhangRatio: number;
}

const sora: Typeface = {
  families: {
    regular: 'Sora-Regular',
    semibold: 'Sora-SemiBold',
    bold: 'Sora-Bold',
  },
  sizeRatio: 1,
  lineHeightRatio: 1.4,
  overhangRatio: 0,
};

const plex: Typeface = {
  families: {
    regular: 'IBMPlexSansArabic-Regular',
    semibold: 'IBMPlexSansArabic-SemiBold',
    bold: 'IBMPlexSansArabic-Bold',
  },
  sizeRatio: 1.06,
  lineHeightRatio: 1.5,
  overhangRatio: 0,
};

const nastaliq: Typeface = {
  families: {
    regular: 'NotoNastaliqUrdu-Regular',
    semibold: 'NotoNastaliqUrdu-Bold',
    bold: 'NotoNastaliqUrdu-Bold',
  },
  sizeRatio: 1.06,
  lineHeightRatio: 2.05,
  overhangRatio: 0.5,
};

const amiri: Typeface = {
  families: {regular: 'Amiri-Bold', semibold: 'Amiri-Bold', bold: 'Amiri-Bold'},
  sizeRatio: 1.1,
  lineHeightRatio: 1.76,
  overhangRatio: 0,
};

const TYPEFACES = {
  prose: {en: sora, ur: nastaliq, ar: plex},
  /** For inputs and dense grids, where Nastaliq would clip. */
  compact: {en: sora, ur: plex, ar: plex},
  /** For text that holds only digits and symbols. */
  numeric: {en: sora, ur: sora, ar: plex},
  /** For the user's text that starts in Latin script and continues in Arabic script. */
  bilingual: {en: plex, ur: plex, ar: plex},
  /** For the Arabic names of paras and surahs. */
  calligraphy: {en: amiri, ur: amiri, ar: amiri},
} satisfies Record<string, Record<Language, Typeface>>;

export type TypefaceRole = keyof typeof TYPEFACES;

export interface FontMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  overhang: number;
}

export function getFontMetrics(
  variant: TextVariant,
  role: TypefaceRole,
  language: Language,
): FontMetrics {
  const typeface = TYPEFACES[role][language];
  const fontSize = Math.round(
    textStyles[variant].fontSize * typeface.sizeRatio,
  );
  return {
    fontFamily: typeface.families[textStyles[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * typeface.lineHeightRatio),
    overhang: Math.round(fontSize * typeface.overhangRatio),
  };
}
