/** Sends a file as a request's whole body. Like the client's calls, it throws a refusal. */
export async function upload(server, user, path, body, headers = {}) {
  // Renews an access token that a moved clock has expired.
  await user.get('/me');
  const response = await fetch(`${server.url}/v1${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.accessToken}`, ...headers },
    body,
    duplex: 'half',
  });
  const answer = JSON.parse(await response.text());
  if (!response.ok) throw Object.assign(new Error(answer.detail), answer);
  return answer;
}
