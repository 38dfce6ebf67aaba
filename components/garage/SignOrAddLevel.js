import { hasCode } from "../../src/utils/garage/code";
import Button from "../Button";
import Row from "../Row";
import GarageSign from "./GarageSign";

export default function SignOrAddLevel({ spot, size, onAddLevel }) {
  return (
    <>
      <GarageSign spot={spot} size={size} />
      {!hasCode(spot) && (
        <Row>
          <Button icon="plus" label="Add level" onPress={onAddLevel} />
        </Row>
      )}
    </>
  );
}
