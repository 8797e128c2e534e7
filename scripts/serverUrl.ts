function isHttpsOrigin(value: unknown): value is string {
  // A port is refused because association files are read only from port 443.
  return (
    typeof value === 'string' &&
    URL.canParse(value) &&
    value === `https://${new URL(value).hostname}`
  );
}

/**
 * Returns the reason that a release build cannot use `serverUrl`, or null if it can.
 * `associatedDomain` is the Xcode project's copy of the host.
 */
export function findServerUrlError(serverUrl: unknown, associatedDomain?: string): string | null {
  if (!isHttpsOrigin(serverUrl)) {
    return (
      '"serverUrl" in app.json must be a lowercase HTTPS origin without a port, path or ' +
      `trailing slash, such as "https://cumulo.example.com"; got ${JSON.stringify(serverUrl)}`
    );
  }
  if (associatedDomain !== undefined && serverUrl !== `https://${associatedDomain}`) {
    return (
      `"serverUrl" in app.json is "${serverUrl}", but the Xcode project's associated domain is ` +
      `"${associatedDomain}"; run "bundle exec pod install" in ios/`
    );
  }
  return null;
}
