import type { ConfigPlugin } from 'expo/config-plugins';

/** Registers the installed app for the web app's `/join/` links. docs/deploy.md has the server's side. */
const withInvitationLinks: ConfigPlugin = (config) => {
  // The setting's scheme is optional.
  const hostname = process.env.EXPO_PUBLIC_WEB_APP_URL?.match(/^(?:\w+:\/\/)?([^:/]+)/)?.[1]?.toLowerCase();
  if (!hostname) return config;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: { scheme: 'https', host: hostname, pathPrefix: '/join/' },
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};

export default withInvitationLinks;
