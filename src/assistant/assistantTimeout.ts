/** After this long without a response, the app shows "Assistant unavailable". */
export const ASSISTANT_TIMEOUT_MS = 15_000;
