// How much a piece looks like a code, before the words around it are heard.
export const DOUBTFUL = 0; // "marble floor"
export const POSSIBLE = 1; // "C", "42", "blue"
export const LIKELY = 2; // "B2", "roof", "G zone", "macaw level"
export const CERTAIN = 3; // "level 3", "third floor"
