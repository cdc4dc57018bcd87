export type OccasionGroup = 'holiday' | 'milestone' | 'get-together';

export interface Season {
  startMonth: number;
  endMonth: number;
  label: string;
}

export interface Design {
  id: string;
  occasionId: string;
  name: string;
  /** Alternative text of the illustration. */
  description: string;
  /** File name of the Lottie JSON in dist/. */
  sceneAsset: string;
  freePreview: true;
  titleColor: string;
  /** Colour of the eyebrow and the date line. */
  accentColor: string;
  /** Colour behind the title; also the placeholder while a still loads. */
  backgroundColor: string;
}

export interface Occasion {
  id: string;
  name: string;
  group: OccasionGroup;
  keywords: string[];
  /** Five bright colours, used for confetti. */
  palette: string[];
  /** Background gradient, top to bottom. */
  wash: [string, string, string];
  /** Light colour for labels and icons on the wash. */
  accent: string;
  suggestedTitles: string[];
  suggestedMessages: string[];
  suggestedDishes: string[];
  /** ISO days on which the occasion is celebrated, ascending; empty when it has no date. */
  dates: string[];
  season: Season | null;
  designs: Design[];
}

/** Metro asset IDs of one design. */
export interface DesignAssets {
  animation: number;
  poster: number;
  thumbnail: number;
  preview: number;
}
