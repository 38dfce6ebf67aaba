import { StyleSheet, View } from "react-native";
// Not ReanimatedSwipeable: Reanimated alone would put the bundles over their limit.
import { Swipeable } from "react-native-gesture-handler";
import { space } from "../src/theme/sizes";
import Button from "./Button";

/** A swipe to the left uncovers a Delete button. */
export default function SwipeToDelete({ onDelete, children }) {
  const renderButton = () => (
    // Screen readers cannot swipe: the row offers them an action instead.
    <View aria-hidden style={styles.behind}>
      <Button
        kind="danger"
        icon="trash-can-outline"
        label="Delete"
        onPress={onDelete}
      />
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderButton}
      overshootRight={false}
      containerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: space.xs },
  behind: { padding: space.xs, paddingLeft: space.sm },
});
