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
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) =>
      createHash(algorithm).update(text).digest("hex"),
  };
});
jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(),
    signOut: jest.fn(async () => null),
    clearCachedAccessToken: jest.fn(async () => null),
  },
}));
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
