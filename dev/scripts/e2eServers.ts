// These ports differ from those of `npm run dev`, so that both can run at the same time.
export const CONTROLLER_PORT = 8090;
export const PREVIEW_PORT = 8092;

export const CONTROLLER_URL = `http://127.0.0.1:${CONTROLLER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Separate from dist/preview, because this build has `CONTROLLER_PORT` inlined. */
export const PREVIEW_DIRECTORY = 'dist/e2e';
