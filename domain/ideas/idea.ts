import type { Category } from '../posts/categories';
import type { Language } from '../users/settings';

interface IdeaText {
  title: string;
  /** What "I did it" writes into New Post. */
  postText: string;
  tip: string;
}

export interface IdeaContent extends Record<Language, IdeaText> {
  /** Scheduled reminders refer to it. */
  id: string;
  minutes: number;
  /** The months (1–12) that it fits. Without them it fits the whole year. */
  months?: number[];
  isAtHome?: boolean;
  isChildFriendly?: boolean;
}

/** A suggested good deed. */
export interface Idea extends IdeaContent {
  category: Category;
}
