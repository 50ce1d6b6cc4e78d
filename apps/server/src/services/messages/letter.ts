import type { Books } from '../../db/books';

/** Who a message goes to, and what it says. */
export interface Letter {
  to: { name: string; email: string | null; phone: string | null };
  subject: string;
  text: string;
}

/** Writes the message about one thing from the books as they are, or gives null once its reason has gone. */
export type LetterWriter = (books: Books, refId: string) => Promise<Letter | null>;
