import CodeChip from "../../../components/garage/CodeChip";
import Row from "../../../components/Row";
import Section from "../../../components/Section";

export default function RecalledCodes({ garage, onChoose }) {
  if (garage.codes.length === 0) return null;

  return (
    <Section
      caption={
        garage.isPlaceUnknown ? "Your most recent codes" : "Last times here"
      }
    >
      <Row>
        {garage.codes.map((visit) => (
          <CodeChip
            key={visit.id}
            code={visit}
            onPress={() => onChoose(visit)}
          />
        ))}
      </Row>
    </Section>
  );
}
