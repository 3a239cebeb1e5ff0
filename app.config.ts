import type { ConfigContext } from 'expo/config';

/** Adds the settings of one build to app.json. docs/phone-build.md lists them. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.KINDOSE_GOOGLE_SERVICES_FILE },
    extra: { serverUrl: parseServerUrl(process.env.KINDOSE_SERVER_URL?.trim() ?? '') },
  };
}

function parseServerUrl(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `KINDOSE_SERVER_URL must be an HTTPS origin such as https://kindose.example.com, got "${text}"`,
    );
  }
  return url.origin;
}
