import { fold } from '../text';
import { distinctBy } from './details';

/** Each once, whatever its case. The first spelling stays. */
export function distinctTags(tags: readonly string[]): string[] {
  return distinctBy(tags, fold);
}

/** Tags as she types them, or as a cell holds them. */
export function splitTags(text: string): string[] {
  return distinctTags(text.split(/[,;\n]/).flatMap((tag) => tag.trim() || []));
}

/** Tags as a filter compares them: the key of a list contains the key of each of its tags, and of no other. */
export function tagsKey(tags: readonly string[]): string {
  return `,${tags.map(fold).join(',')},`;
}

export function hasTag({ tags }: { tags: readonly string[] }, tag: string): boolean {
  return tagsKey(tags).includes(tagsKey([tag]));
}
