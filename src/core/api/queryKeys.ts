export const SHOWS_QUERY_KEY = ["shows"] as const;
