import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Migrations } from '../persistence';

/** A session that has ended on this phone, and whose server has yet to hear of it. The hash signs nobody in. */
interface Revocation {
  serverUrl: string;
  tokenSha256: string;
}

interface Revocations {
  pending: Revocation[];
}

export const revocationMigrations: Migrations = { 1: (stored: Revocations) => stored };

export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState: { pending: [] } as Revocations,
  reducers: {
    signedOut: {
      prepare: ({ serverUrl, token }: { serverUrl: string; token: string }) => ({
        payload: { serverUrl, tokenSha256: bytesToHex(sha256(utf8ToBytes(token))) },
      }),
      reducer: ({ pending }, { payload }: PayloadAction<Revocation>) => void pending.push(payload),
    },
    revoked(revocations, { payload: hash }: PayloadAction<string>) {
      revocations.pending = revocations.pending.filter(({ tokenSha256 }) => tokenSha256 !== hash);
    },
  },
});

export const { signedOut, revoked } = revocationsSlice.actions;
