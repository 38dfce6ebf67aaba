import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Section from "../../../components/Section";

const STEPS = [
  "Open the Shortcuts app and start a new automation.",
  "Choose Bluetooth, your car and Is Disconnected. For CarPlay, choose CarPlay and Disconnects.",
  "Choose Run Immediately.",
  "Add the Open URLs action with this link:",
];

export default function AutomationSteps() {
  return (
    <Section caption="Set up the automation">
      <Card>
        {STEPS.map((step, index) => (
          <AppText key={step}>
            {index + 1}. {step}
          </AppText>
        ))}
        <AppText kind="label" selectable>
          pillarmark://car-disconnected
        </AppText>
      </Card>
      <AppText kind="detail">
        The link opens only once your phone is unlocked, so Pillarmark always
        asks whether you are still at the car.
      </AppText>
    </Section>
  );
}
