import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings of one deployment to app.json; docs/phone.md describes the variables. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL;
  const linkHost = process.env.UNIVERSAL_LINK_HOST;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`a release build requires API_URL to be an https URL, but it is ${apiUrl}`);
  }

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined },
    extra: { ...config.extra, apiUrl, sentryDsn: process.env.SENTRY_DSN },
  };
}
