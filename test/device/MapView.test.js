import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import MapView from "../../src/device/MapView";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { Component, createElement } = jest.requireActual("react");
  return {
    __esModule: true,
    Marker: "Marker",
    Polyline: "Polyline",
    default: class NativeMap extends Component {
      animateToRegion = mockAnimateToRegion;
      render() {
        return createElement("Map", this.props);
      }
    },
  };
});

const map = ({ lat = 37, ...props } = {}) => (
  <MapView
    region={{ lat, lng: -122, latSpan: 0.01, lngSpan: 0.02 }}
    markers={[]}
    line={null}
    isDark={false}
    mapStyle={[]}
    bottomInset={200}
    {...props}
  />
);
const nativeRegion = (latitude) => ({
  latitude,
  longitude: -122,
  latitudeDelta: 0.01,
  longitudeDelta: 0.02,
});
const becomeReady = () => act(() => screen.root.props.onMapReady());

beforeEach(() => mockAnimateToRegion.mockClear());

test("the map starts at the region", async () => {
  await render(map());
  expect(screen.root.props.initialRegion).toEqual(nativeRegion(37));
});

test("a render with the same region leaves a panned map alone", async () => {
  await render(map());
  await becomeReady();
  mockAnimateToRegion.mockClear();
  await screen.rerender(map());
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test("the map moves to a new region", async () => {
  await render(map());
  await becomeReady();
  await screen.rerender(map({ lat: 38 }));
  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(nativeRegion(38));
});

test("a move waits until the map is ready", async () => {
  await render(map());
  await screen.rerender(map({ lat: 38 }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  await becomeReady();
  expect(mockAnimateToRegion).toHaveBeenCalledWith(nativeRegion(38));
});

test("the padding for the card waits until the map is ready", async () => {
  await render(map());
  expect(screen.root.props.mapPadding).toBeUndefined();
  await becomeReady();
  expect(screen.root.props.mapPadding.bottom).toBe(200);
});

test("a change of theme makes a new map in that theme", async () => {
  await render(map());
  const lightMap = screen.root;
  await screen.rerender(map({ isDark: true }));
  expect(screen.root).not.toBe(lightMap);
  expect(screen.root.props.userInterfaceStyle).toBe("dark");
});

test("a marker's view is centered on its point", async () => {
  const car = { id: "car", lat: 1, lng: 2, label: "Car", view: <Text>P</Text> };
  await render(map({ markers: [car] }));
  const [marker] = screen.root.children;
  expect(marker).toHaveTextContent("P");
  expect(marker.props).toMatchObject({
    coordinate: { latitude: 1, longitude: 2 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test("a dashed line joins its two ends", async () => {
  const line = {
    from: { lat: 1, lng: 2 },
    to: { lat: 3, lng: 4 },
    color: "blue",
  };
  await render(map({ line }));
  expect(screen.root.children[0].props).toMatchObject({
    coordinates: [
      { latitude: 1, longitude: 2 },
      { latitude: 3, longitude: 4 },
    ],
    strokeColor: "blue",
    lineDashPattern: expect.any(Array),
  });
});
