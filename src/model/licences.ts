/** Someone else's work that ships with the app. */
export interface Credit {
  name: string;
  licence: string;
  /** What it is used for, and by whom it is. */
  note?: string;
  address?: string;
  /** Positions in `Licences.texts`, where each notice stands once. */
  texts: number[];
}

export interface Licences {
  data: Credit[];
  software: Credit[];
  texts: string[];
}
