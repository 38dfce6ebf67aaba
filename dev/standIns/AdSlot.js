import AppText from "../../components/AppText";
import Card from "../../components/Card";

export default function AdSlot() {
  return (
    <Card style={{ alignItems: "center", margin: 8 }}>
      <AppText kind="caption">Ad placeholder</AppText>
    </Card>
  );
}
