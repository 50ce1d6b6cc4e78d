import { createSlice } from '@reduxjs/toolkit';

export const countQueueSlice = createSlice({ name: 'countQueue', initialState: {}, reducers: {} });
