import { tagColors } from "../../src/theme/colors";
import { abbreviateCode, speakCode } from "../../src/utils/garage/wordCode";
import { capitalize, joinFilled } from "../../src/utils/text";
import Chip from "../Chip";

/** A code that one tap fills in, with the words that it would put in the note. */
export default function CodeChip({ code, note, onPress }) {
  const colorName = code.colorTag && capitalize(code.colorTag);
  const noteText = note && `Note: ${note}`;
  const [text, ...details] = [abbreviateCode(code), colorName, noteText].filter(
    Boolean,
  );

  return (
    <Chip
      text={text}
      detail={joinFilled(details)}
      label={`Use ${joinFilled([speakCode(code), noteText], ", ")}`}
      paint={tagColors[code.colorTag]}
      onPress={onPress}
    />
  );
}
