import Button from "../../../components/Button";
import Chip from "../../../components/Chip";
import StoredTextField from "../../../components/forms/StoredTextField";
import Keypad from "../../../components/garage/Keypad";
import Row from "../../../components/Row";
import {
  choiceKey,
  keyRows,
  NEXT_KEY,
  USUAL_PAD_KEY,
} from "../../utils/garage/keypads";
import { readPart } from "../../utils/garage/readPart";
import { partSchema } from "../../utils/garage/schemas";

/** What fills the chosen part: its keys, or a box to type in freely. */
export default function PartKeys({ value, cursor, garage, onKey, onType }) {
  const { part, pad } = cursor;

  if (pad === "keyboard") {
    return (
      <>
        <StoredTextField
          name={part}
          label={`Type the ${part}`}
          text={value}
          schema={partSchema(part)}
          autoFocus
          autoCorrect={false}
          selectTextOnFocus
          onStore={(text) => onType(readPart(part, text))}
          onDone={() => onKey(NEXT_KEY)}
        />
        <Button
          kind="link"
          icon="dialpad"
          label="Back to the keys"
          onPress={() => onKey(USUAL_PAD_KEY)}
        />
      </>
    );
  }

  return (
    <>
      <Keypad rows={keyRows(cursor, garage.levelPad)} onPress={onKey} />
      {part === "level" && garage.unusualLevels.length > 0 && (
        <Row>
          {garage.unusualLevels.map((level) => (
            <Chip
              key={level}
              text={`Level ${level}`}
              onPress={() => onKey(choiceKey(level))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
