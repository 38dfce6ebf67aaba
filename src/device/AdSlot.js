/** The place for an ad. The app has no ad vendor, so it draws nothing. */
export default function AdSlot() {
  return null;
}
