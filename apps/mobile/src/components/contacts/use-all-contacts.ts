import type { Contact } from '@direct-sales/contract';
import { useState } from 'react';
import { savedRows, useAppDispatch } from '../../store';

/** Every contact that the phone holds. */
export function useAllContacts(): readonly Contact[] {
  const dispatch = useAppDispatch();
  return useState(() => dispatch(savedRows('listContacts')))[0];
}
