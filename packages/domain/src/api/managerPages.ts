/** Where managers read the report. Installed apps link to it, so it never moves. */
export const MANAGER_PATH = '/manager';
