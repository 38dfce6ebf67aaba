import { useDispatch } from "react-redux";
import IconButton from "../../../components/IconButton";
import { shareSpot } from "../../services/handOver";

export default function ShareButton({ spot }) {
  const dispatch = useDispatch();
  return (
    <IconButton
      icon="share-variant-outline"
      label="Share"
      onPress={() => dispatch(shareSpot(spot))}
    />
  );
}
