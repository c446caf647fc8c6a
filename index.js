import "./src/core/adapters/native/polyfills";

import { AppRegistry } from "react-native";

import { name } from "./app.json";
import { createApp } from "./src/app/createApp";
import { createNativeAdapters } from "./src/core/adapters/native/createNativeAdapters";

// Created once per process: on Android it outlives the activity that shows it.
const App = createApp(createNativeAdapters());

AppRegistry.registerComponent(name, () => App);
