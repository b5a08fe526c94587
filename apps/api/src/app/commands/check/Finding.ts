/** What works, or else what is wrong and how to mend it. */
export type Finding = { ok: string } | { fix: string };
