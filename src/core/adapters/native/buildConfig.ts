import Config from "react-native-config";

/** `SERVER_URL` as the `.env` file had it when the native app was built. */
export const configuredServerUrl = Config.SERVER_URL;
