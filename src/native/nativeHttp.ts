import { fetch } from 'expo/fetch';

import type { HttpService } from '../services/HttpService';

/** Uses expo/fetch because React Native's XMLHttpRequest-based fetch ignores `redirect: 'error'`. */
export const nativeHttp: HttpService = { fetch };
