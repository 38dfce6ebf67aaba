import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Section from "../../../components/Section";
import { formatCoordinates } from "../../utils/geo/coordinates";
import { hasPosition } from "../../utils/geo/position";
import { wordPlace } from "../../utils/spotText";

export default function PositionCard({ spot }) {
  return (
    <Section caption="Position">
      <Card>
        <AppText kind="label" selectable>
          {wordPlace(spot)}
        </AppText>
        <AppText kind="detail" selectable>
          {hasPosition(spot)
            ? `${formatCoordinates(spot, ", ")} • ±${Math.round(spot.accuracyM)} m`
            : "This spot has no pin, address or map link."}
        </AppText>
      </Card>
    </Section>
  );
}
