import {
  getBluetoothPermissions,
  getLocalNetworkPermissions,
} from "../../../../src/core/adapters/native/androidPermissions";

test("Bluetooth needs location before Android 12", () => {
  expect(getBluetoothPermissions(30)).toEqual([
    "android.permission.ACCESS_FINE_LOCATION",
  ]);
});

test("Bluetooth needs no location from Android 12", () => {
  expect(getBluetoothPermissions(31).join()).not.toContain("LOCATION");
});

test.each([
  [36, []],
  [37, ["android.permission.ACCESS_LOCAL_NETWORK"]],
])("the local network on API level %i needs %j", (apiLevel, expected) => {
  expect(getLocalNetworkPermissions(apiLevel)).toEqual(expected);
});
