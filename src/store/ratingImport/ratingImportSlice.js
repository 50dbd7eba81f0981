import { createSlice } from '@reduxjs/toolkit';

export const ratingImportSlice = createSlice({
  name: 'ratingImport',
  initialState: {},
  reducers: {},
});
