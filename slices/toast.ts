import {createSlice, type PayloadAction, type UnknownAction} from '@reduxjs/toolkit';

interface Toast {
  text: string;
  /** A second line, such as the cause of an error. */
  detail?: string;
  isError?: boolean;
  /** Adds an Undo button, which dismisses the toast and dispatches these in order. */
  undo?: UnknownAction[];
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, {payload}: PayloadAction<Toast>) => payload,
    toastDismissed: () => null,
  },
});

export const {toastShown, toastDismissed} = toastSlice.actions;

/** `cause` is a sentence or whatever was thrown. */
export function causeText(cause: unknown): string {
  return cause instanceof Error ? cause.message : String(cause);
}

export function errorShown(text: string, cause?: unknown): PayloadAction<Toast> {
  const detail = cause === undefined ? cause : causeText(cause);
  return toastShown({text, detail, isError: true});
}
