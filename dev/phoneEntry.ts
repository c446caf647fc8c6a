// The entry point of a debug build. A release build starts from index.js.
import "../src/core/adapters/native/polyfills";

import { AppRegistry, NativeModules } from "react-native";

import { name } from "../app.json";
import { createApp } from "../src/app/createApp";
import { createNativeAdapters } from "../src/core/adapters/native/createNativeAdapters";
import { createFakePushService } from "./fakes/createFakePushService";

/** The default of `npm run dev`. */
const SERVER_PORT = 8080;

// `npm run dev` runs the server on the computer whose Metro served this bundle.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const App = createApp({
  ...createNativeAdapters(`http://${metroUrl.hostname}:${SERVER_PORT}`),
  pushService: createFakePushService(),
});

AppRegistry.registerComponent(name, () => App);
