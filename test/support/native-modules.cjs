/* global jest */
require("react-native-gesture-handler/jestSetup");

jest.mock("@gorhom/bottom-sheet", () => {
  const shipped = require("@gorhom/bottom-sheet/mock");
  // The shipped mock never reports that it has closed.
  class BottomSheetModal extends shipped.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }
  }
  return { ...shipped, BottomSheetModal };
});
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// FlashList draws nothing until it has been measured.
jest.mock("@shopify/flash-list", () => ({
  FlashList: require("react-native").FlatList,
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({
    status: "denied",
    granted: false,
  })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({
    status: "denied",
    granted: false,
  })),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
