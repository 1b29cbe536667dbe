import type { NativeResult } from '@/modules/store-billing/types';

type ResultKind = 'ok' | 'cancelled' | 'pending' | 'error';

const PLAY_OK = 0;
const PLAY_USER_CANCELED = 1;

/** Any code not listed, including one that a store adds later, is an error. */
export function classifyResultCode(code: NativeResult['code']): ResultKind {
  switch (code) {
    case 'ok':
    case PLAY_OK:
      return 'ok';
    case 'userCancelled':
    case PLAY_USER_CANCELED:
      return 'cancelled';
    case 'pending':
      return 'pending';
    default:
      return 'error';
  }
}
