import type { Link } from '@direct-sales/contract';
import { putRead, useAppDispatch } from '../../store';

/** Puts a link on its screen at once, without waiting for the next read. */
export function useShowLink(): (link: Link) => void {
  const dispatch = useAppDispatch();
  return (link) => void dispatch(putRead('getLink', { params: { id: link.id } }, link));
}
