import { endpoints } from '../server';

const PROJECT_URL = `http://127.0.0.1:${endpoints.ports.functions}/${endpoints.projectId}`;

// Triggers end with their test, so that none writes to the next test's database.
beforeEach(() => fetch(`${PROJECT_URL}/triggers`, { method: 'PUT' }));
afterEach(() => fetch(`${PROJECT_URL}/triggers`, { method: 'DELETE' }));

/** Reads the code of the newest mail that this worker's functions sent to `email`. */
export async function fetchLatestCode(email) {
  const response = await fetch(`${PROJECT_URL}/codes/${encodeURIComponent(email)}`);
  return response.text();
}
