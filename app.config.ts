import type { ConfigContext } from 'expo/config';

export default function buildConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.API_URL;
  if (!apiUrl) {
    throw new Error(
      'API_URL is not set. Set it to the base URL of the Wagdesk server, or use `npm run dev`.',
    );
  }
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl.replace(/\/$/, '') } };
}
