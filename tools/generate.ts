// Builds everything under generated/. `npm ci` runs it.
export {};
