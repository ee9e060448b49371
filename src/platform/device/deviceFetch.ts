import { fetch as expoFetch } from 'expo/fetch';
import type { FetchFunction } from '../FetchFunction';

/** expo/fetch follows redirects and uses the app-wide cookie jar unless each request says otherwise. */
export const deviceFetch: FetchFunction = (url, { method, headers, signal }) =>
  expoFetch(url, { method, headers, signal, redirect: 'manual', credentials: 'omit' });
