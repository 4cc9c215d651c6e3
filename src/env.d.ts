declare namespace NodeJS {
  /** Expo inlines these variables at build time. */
  interface ProcessEnv {
    /** The HTTPS base URL of a UDF server. A build without it has no stock data. */
    EXPO_PUBLIC_STOCK_API_URL?: string;
  }
}
