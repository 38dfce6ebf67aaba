import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Section from "../../../components/Section";
import { useDevice } from "../../context/DeviceContext";
import { MOST_PHOTOS } from "../../utils/spot";
import Thumbnails from "./Thumbnails";

export default function PhotosSection({ spot, isCameraRefused }) {
  const { system } = useDevice();
  const count = spot.photoNames.length;

  return (
    <Section caption={`Photos • ${count} of ${MOST_PHOTOS}`}>
      <Thumbnails spot={spot} />
      {isCameraRefused && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          message="To add photos, allow the camera in your phone's settings."
          action={{
            label: "Open settings",
            onPress: () => system.openSettings(),
          }}
        />
      )}
      {!isCameraRefused && count === 0 && (
        <AppText kind="detail">
          A photo of the pillar or the elevator helps on the way back.
        </AppText>
      )}
    </Section>
  );
}
