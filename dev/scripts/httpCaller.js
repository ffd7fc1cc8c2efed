/** Returns `sendRequest(method, path, body)`, which resolves to the JSON body of a 2xx response. */
function createRequestSender(apiUrl, token) {
  return async function sendRequest(method, path, body) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  };
}

/** Signs in through the API. `server.readCode(phone)` resolves to the last code sent to `phone`. */
async function signInCaller(server, phone) {
  const sendAnonymousRequest = createRequestSender(server.apiUrl);
  await sendAnonymousRequest('POST', '/auth/otp', { phone });
  const code = await server.readCode(phone);
  const { token, accountId } = await sendAnonymousRequest('POST', '/auth/verify', { phone, code });
  return {
    id: accountId,
    phone,
    token,
    storedCredentials: JSON.stringify({ token, accountId }),
    sendRequest: createRequestSender(server.apiUrl, token),
  };
}

module.exports = { signInCaller };
