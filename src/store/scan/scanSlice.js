import { createSlice } from '@reduxjs/toolkit';

export const scanSlice = createSlice({
  name: 'scan',
  initialState: {},
  reducers: {},
});
