/** The phone build sends tokens and health data, so it accepts only an HTTPS address. */
export function requireHttpsUrl(apiUrl) {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received "${apiUrl}".`);
  }
  return apiUrl;
}
