import type { Category } from '../posts/categories';
import type { Language } from '../users/settings';

interface IdeaText {
  title: string;
  /** What "I did it" writes into New Post. */
  postText: string;
  tip: string;
}

/** A suggested good deed. */
export interface Idea extends Record<Language, IdeaText> {
  /** Scheduled reminders refer to it. */
  id: string;
  category: Category;
  minutes: number;
  /** The months (1–12) that it fits. Without them it fits the whole year. */
  months?: number[];
  isAtHome?: boolean;
  isChildFriendly?: boolean;
}
