import { useDispatch, useSelector } from "react-redux";
import AskFirst from "../../../components/AskFirst";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import { useAccess } from "../../hooks/useAccess";
import { selectLocating } from "../../redux/activeSpotSlice";
import { updatePosition } from "../../services/locator";
import LocationBanner from "../save/LocationBanner";

export default function UpdatePositionButton() {
  const dispatch = useDispatch();
  const isLocating = useSelector(selectLocating) !== null;
  const [access, requestAccess] = useAccess("location");

  return (
    <>
      <LocationBanner access={access} onRequestAccess={requestAccess} />
      <AskFirst
        title="Are you at the car?"
        message="If GPS is better now, the spot moves to where you are standing."
        confirmLabel="Yes, update"
        onConfirm={() => dispatch(updatePosition())}
      >
        {(ask) => (
          <Row>
            <Button
              icon="crosshairs-gps"
              label={isLocating ? "Locating…" : "Update position"}
              isDisabled={isLocating}
              onPress={ask}
            />
          </Row>
        )}
      </AskFirst>
    </>
  );
}
