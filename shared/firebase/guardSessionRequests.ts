const SESSION_URL =
  /\/(identitytoolkit|securetoken)\.googleapis\.com\/v1\/(accounts:lookup|token)\?/;
const ENDED_SESSION_CODE = /"(INVALID_REFRESH_TOKEN|TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND)\b/;

/**
 * At start-up the Auth SDK refreshes and looks up the stored user, and deletes it after any error
 * except a failed connection. That is an anonymous account's only credential. This turns each error
 * response that does not end the session (an outage, a quota, a rejected key) into a failed
 * connection. The result must replace the global `fetch`, because the SDK takes none as an option.
 */
export function guardSessionRequests(unguardedFetch: typeof fetch): typeof fetch {
  return async (url: RequestInfo | URL, options?: RequestInit) => {
    const response = await unguardedFetch(url, options);
    if (response.ok || typeof url !== 'string' || !SESSION_URL.test(url)) return response;
    if (ENDED_SESSION_CODE.test(await response.clone().text())) return response;
    throw new Error(`Auth responded with status (${response.status})`);
  };
}
