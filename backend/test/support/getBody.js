/** Returns the response body of a supertest `request`, or throws if the status is not 2xx. */
export async function getBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${response.request.method} ${response.request.url} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}
