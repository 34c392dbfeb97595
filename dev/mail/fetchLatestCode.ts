import type { Endpoints } from '../endpoints';

/** Reads the code of the newest mail to `email` from a running stack's inbox. */
export async function fetchLatestCode({ ports }: Endpoints, email: string): Promise<string> {
  const response = await fetch(
    `http://127.0.0.1:${ports.inbox}/codes/${encodeURIComponent(email)}`,
  );
  return response.text();
}
