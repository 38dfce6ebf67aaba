import { StyleSheet } from "react-native";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, ...props }) {
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
