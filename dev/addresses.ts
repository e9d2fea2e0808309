type DevAddresses = { apiUrl: string; imageModelUrl: string };

declare global {
  /** Set by end-to-end tests, which start their own servers on free ports. */
  var scribloopDevAddresses: DevAddresses | undefined;
}

/** `npm run dev` sets the variables. `imageModelUrl` is empty when a real model replaces the stand-in. */
export const devAddresses: DevAddresses = globalThis.scribloopDevAddresses ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  imageModelUrl: process.env.EXPO_PUBLIC_IMAGE_MODEL_URL ?? '',
};
