export const COLUMN_SHARES = { level: 1.2, section: 1, pillar: 1 };

const BESIDE_LEVEL = 0.8;
const SMALLEST_LEVEL_SIZE = 22;
const WIDEST_CAPTION = 62;

// Generous widths in ems, since text cannot be measured before it is drawn.
function widthInEms(text) {
  let ems = 0;
  for (const character of text) {
    if (/[MWmw]/.test(character)) ems += 1;
    else if (/[\w .-]/.test(character)) ems += 0.76;
    else ems += 1.3;
  }
  return ems;
}

/**
 * Fits a sign's parts side by side, in type as large as will go, with the level
 * largest. Returns each part's font size, or null when they must be stacked.
 */
export function fitColumns(
  code,
  parts,
  { width, padding, levelSize, fontScale },
) {
  const allShares = parts.reduce((sum, part) => sum + COLUMN_SHARES[part], 0);
  const roomFor = (part) => (width * COLUMN_SHARES[part]) / allShares - padding;
  const scaleOf = (part) => (part === "level" ? 1 : BESIDE_LEVEL);

  if (parts.some((part) => roomFor(part) < WIDEST_CAPTION * fontScale)) {
    return null;
  }
  const size = Math.min(
    levelSize * fontScale,
    ...parts.map(
      (part) => roomFor(part) / widthInEms(code[part]) / scaleOf(part),
    ),
  );
  if (size < SMALLEST_LEVEL_SIZE * fontScale) return null;

  return Object.fromEntries(parts.map((part) => [part, size * scaleOf(part)]));
}
