const BESIDE_LEVEL = 0.75;
const SMALLEST_LEVEL_SIZE = 22;
const CAPTION_LETTER_WIDTH = 9;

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
 * largest. Returns each one's `{fontSize, width}`, or null if they must stack.
 */
export function fitColumns(code, parts, room) {
  const { padding, levelSize, fontScale } = room;

  function columnFor(part, size) {
    const fontSize = size * fontScale * (part === "level" ? 1 : BESIDE_LEVEL);
    const captionWidth = part.length * CAPTION_LETTER_WIDTH * fontScale;
    const valueWidth = fontSize * widthInEms(code[part]);
    return { fontSize, width: padding + Math.max(captionWidth, valueWidth) };
  }

  for (let size = levelSize; size >= SMALLEST_LEVEL_SIZE; size -= 2) {
    const columns = parts.map((part) => columnFor(part, size));
    const width = columns.reduce((sum, column) => sum + column.width, 0);
    if (width <= room.width) return columns;
  }
  return null;
}
