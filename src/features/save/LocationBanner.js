import Banner from "../../../components/Banner";
import { useDevice } from "../../context/DeviceContext";
import { locationProblems } from "./locationProblems";

/** Says what keeps location from working, if anything, with the way out. */
export default function LocationBanner({ access, onRequestAccess }) {
  const problem = locationProblems(useDevice())[access];

  if (access === "unasked") {
    return (
      <Banner
        tone="info"
        icon="crosshairs-gps"
        message="Pillarmark needs to know where you are."
        action={{ label: "Use my location", onPress: onRequestAccess }}
      />
    );
  }
  if (!problem) return null;

  const { icon, title, remedy, action } = problem;
  return (
    <Banner
      tone="warning"
      icon={icon}
      message={`${title}. ${remedy}`}
      action={action}
    />
  );
}
