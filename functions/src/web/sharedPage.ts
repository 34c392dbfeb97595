import type { SceneName } from '@/domain/illustrations/scenes';
import type { Language } from '@/domain/users/settings';
import type { ServerServices } from '../runtime/services';

/** What anyone with a link can see. */
export interface SharedPage {
  /** Plain text, for the browser's tab and for link previews. */
  title: string;
  /** Plain text, for link previews. */
  description: string;
  /** HTML, with users' text escaped. */
  body: string;
  /** Shown if `photoUrls` is empty. */
  scene: SceneName;
  photoUrls: string[];
  /** iCalendar text. */
  calendarFile?: string;
}

/** Resolves to `null` if `id` is missing or is not shared. */
export type PageLoader = (
  services: ServerServices,
  request: { id: string; language: Language; pageUrl: string },
) => Promise<SharedPage | null>;
