/** A fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = {seed: 1448, numRuns: 100};
