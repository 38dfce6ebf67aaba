import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import StoredTextField from "../../../components/forms/StoredTextField";
import ColorPicker from "../../../components/garage/ColorPicker";
import GarageSign from "../../../components/garage/GarageSign";
import { useDevice } from "../../context/DeviceContext";
import { toastShown } from "../../redux/toastSlice";
import { changeSpot } from "../../services/changeSpot";
import { space } from "../../theme/sizes";
import { fitsLimit } from "../../utils/garage/code";
import {
  cursorAt,
  pressKey,
  speakKeyResult,
} from "../../utils/garage/pressKey";
import {
  changesForVisit,
  withLevelColor,
} from "../../utils/garage/recallGarage";
import { limitMessage, textSchema } from "../../utils/garage/schemas";
import { speakCode } from "../../utils/garage/wordCode";
import GarageLine from "./GarageLine";
import PartKeys from "./PartKeys";
import RecalledCodes from "./RecalledCodes";
import { useGarageLine } from "./useGarageLine";
import { useRecalledGarage } from "./useRecalledGarage";

const NOTE_SCHEMA = textSchema("note");

/** The sign and every way to fill it. Each change is stored as it is made. */
export default function GarageEditor({ spot }) {
  const dispatch = useDispatch();
  const { system } = useDevice();
  const [cursor, setCursor] = useState(cursorAt("level"));
  const [garage, pinGarage] = useRecalledGarage(spot);
  const line = useGarageLine(spot, garage, storeLine);
  const { part } = cursor;

  function storeChanges(changes) {
    pinGarage();
    return dispatch(changeSpot(spot.id, changes));
  }

  function storeLine(fields) {
    setCursor({ ...cursor, isMidValue: false });
    return storeChanges(fields);
  }

  function edit(changes) {
    line.giveWayTo(changes);
    return storeChanges(withLevelColor(changes, spot, garage));
  }

  function moveCursor(next) {
    pinGarage();
    setCursor(next);
  }

  function handleKey(key) {
    const result = pressKey(key, spot[part], cursor);
    if (!fitsLimit(part, result.value)) {
      dispatch(toastShown(limitMessage(part), "warning"));
      return;
    }
    if (result.value !== spot[part] && !edit({ [part]: result.value })) return;
    moveCursor(result.cursor);
    system.announce(speakKeyResult(key, part, result));
  }

  function handleRecall(visit) {
    if (!edit(changesForVisit(visit))) return;
    moveCursor(cursorAt("pillar"));
    system.announce(`Filled in ${speakCode(visit)}. Pillar selected.`);
  }

  return (
    <View style={styles.editor} onTouchStart={pinGarage}>
      <GarageSign
        spot={spot}
        size="small"
        selectedPart={part}
        onSelectPart={(chosen) => moveCursor(cursorAt(chosen))}
      />
      <PartKeys
        value={spot[part]}
        cursor={cursor}
        garage={garage}
        onKey={handleKey}
        onType={(value) => edit({ [part]: value })}
      />
      <RecalledCodes garage={garage} onChoose={handleRecall} />
      <GarageLine spot={spot} line={line} onFocus={pinGarage} />
      <ColorPicker
        colorTag={spot.colorTag}
        onChange={(colorTag) => edit({ colorTag, isColorChosen: true })}
      />
      <StoredTextField
        name="note"
        label="Note"
        placeholder="Terminal, entrance, elevator"
        multiline
        text={spot.note}
        schema={NOTE_SCHEMA}
        onFocus={pinGarage}
        onStore={(note) => edit({ note: note.trim() })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: space.md } });
