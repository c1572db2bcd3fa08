import { GOOGLE } from './companies/google';
import type { Listings } from './listing';

export const LISTINGS_BY_THEME: readonly Listings[] = [GOOGLE];
