import LiveForm from "../../../components/forms/LiveForm";
import TextField from "../../../components/forms/TextField";
import CodeChip from "../../../components/garage/CodeChip";
import Row from "../../../components/Row";
import Section from "../../../components/Section";
import { hasCode } from "../../utils/garage/code";
import { limitMessage, textSchema } from "../../utils/garage/schemas";
import { wordCode } from "../../utils/garage/wordCode";

const LINE_SCHEMA = textSchema("line");

/** The box for a whole code in one line. `line` comes from useGarageLine. */
export default function GarageLine({ spot, line, onFocus }) {
  // On a small phone the keyboard pushes the sign out of sight.
  const caption =
    line.isBegun && hasCode(spot) ? wordCode(spot) : "Or type or say it";

  function handleFocus() {
    line.setHasFocus(true);
    onFocus();
  }

  return (
    <>
      <LiveForm key={line.boxKey} name="line" text="" schema={LINE_SCHEMA}>
        <TextField
          name="line"
          label="Type or say the code"
          caption={caption}
          placeholder="level 3 row C pillar 42"
          autoCapitalize="none"
          autoCorrect={false}
          problem={line.isNoteFull ? limitMessage("note") : null}
          onChangeText={line.read}
          onFocus={handleFocus}
          onBlur={() => line.setHasFocus(false)}
        />
      </LiveForm>
      {line.otherReadings.length > 0 && (
        <Section caption="Or did you mean">
          <Row>
            {line.otherReadings.map((reading, index) => (
              <CodeChip
                key={index}
                code={reading}
                note={reading.note}
                onPress={() => line.apply(reading)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
