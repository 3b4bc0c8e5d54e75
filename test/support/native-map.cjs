/* global jest */

// The native views as plain ones. `nativeMap` has the methods of the map's ref.
jest.mock("react-native-maps", () => {
  const React = require("react");
  const { View } = require("react-native");
  const nativeMap = { animateCamera: jest.fn(), getCamera: jest.fn() };

  class MapView extends React.Component {
    animateCamera = nativeMap.animateCamera;
    getCamera = nativeMap.getCamera;

    render() {
      return React.createElement(View, { ...this.props, testID: "map" });
    }
  }

  return {
    __esModule: true,
    default: MapView,
    nativeMap,
    PROVIDER_GOOGLE: "google",
    Marker: (props) =>
      React.createElement(View, { ...props, testID: "marker" }),
    Circle: (props) =>
      React.createElement(View, { ...props, testID: "circle" }),
  };
});
